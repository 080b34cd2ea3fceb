import { cs } from './cs';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { nl } from './nl';
import { pl } from './pl';
import { pt } from './pt';
import { sk } from './sk';

/** On a tie the earlier language wins. */
export const VOCABULARIES = [en, cs, sk, de, fr, it, es, pl, pt, nl];
