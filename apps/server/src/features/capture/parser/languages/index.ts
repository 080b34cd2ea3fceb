import { cs } from './cs';
import { en } from './en';

export const VOCABULARIES = [en, cs];
