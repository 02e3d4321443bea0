import { Identify } from './Identify';
import { ProviderPicker } from './ProviderPicker';
import { SignIn } from './SignIn';

export { Launch } from './Launch';
export { SignInAgain } from './SignInAgain';
export { UnreadableData } from './UnreadableData';

export const accessScreens = { Identify, ProviderPicker, SignIn };
