// Metro loads a module when it is first used. Saved answers and push messages
// name endpoints before any screen has used them, so these load at launch.
import './connection';
import './contract';
import './declarations';
import './invoices';
import './tickets';
