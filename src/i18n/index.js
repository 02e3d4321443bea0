import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import access from './access.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import invoices from './invoices.json';
import paying from './paying.json';

const translation = {
  access,
  common,
  errors,
  home,
  invoices,
  paying,
};

i18next.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: { 'pt-BR': { translation } },
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
