import appConfig from '../plotside-mobile/tailwind.config';

export default { ...appConfig, content: [...appConfig.content, './panel/**/*.tsx'] };
