import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import access from './access.json';
import common from './common.json';
import connection from './connection.json';
import diagnosis from './diagnosis.json';
import errors from './errors.json';
import home from './home.json';
import invoices from './invoices.json';
import notices from './notices.json';
import paying from './paying.json';
import privacy from './privacy.json';
import profile from './profile.json';
import router from './router.json';
import speed from './speed.json';
import support from './support.json';

const translation = {
  access,
  common,
  connection,
  diagnosis,
  errors,
  home,
  invoices,
  notices,
  paying,
  privacy,
  profile,
  router,
  speed,
  support,
};

i18next.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation } },
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
