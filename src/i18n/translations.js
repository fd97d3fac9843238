import ar from './ar';
import en from './en';

export const TRANSLATIONS = {en, ar};
