// A swollen face or throat, or hives with other symptoms.
import {
  any,
  close,
  near,
  ofChild,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { mild } from '../../words/degree.js';
import { longAgo } from '../../words/everyday.js';
import { pale, seemsWell, sleepy, swollen, vomit } from '../../words/states.js';

const anaphylaxisNamed = state({
  en: 'anaphyla*, used/gave/given .. epipen/epi, having/severe/bad .. allergic reaction',
  de: 'anaphyla*, allergischen/allergischer schock, hat/starke/schwere .. allergische reaktion',
});

const gums = words({
  en: 'gum, gums, teething, blister',
  de: 'zahnfleisch, zahnleiste, saugbläschen',
});

const huge = state({
  en: 'huge, massive, fat, enormous, bigger, too big',
  de: 'riesig*, doppelt so, zu groß, dreimal so',
});

const allergen = words({
  en: `peanut*, nut, nuts, cashew*, egg, eggs, sesame, tahini, hummus, fish, prawn*, dairy,
    yoghurt, kiwi, stung, sting, wasp, bee, antibiotic*, penicillin, amoxicillin, after eating,
    satay, almond*, walnut*, hazelnut*, pistachio*, nutella, soy, soya, wheat, shrimp, salmon,
    shellfish, cows milk, lentil*`,
  de: `erdnuss*, *nuss, nussmus, nüsse*, cashew*, ei, rührei, sesam*, fisch, kuhmilch, joghurt,
    *gestochen, wespe*, biene*, antibiotik*, penicillin, mandel*, pistazie*, soja*, weizen*,
    garnele*, lachs, tahin*, hummus`,
});

const hives = state({
  en: 'hives, welts, wheals, weals, nettle rash, urticaria, blotch*, raised .. rash/bumps/lumps',
  de: '*quaddel*, nesselsucht, nesselausschlag, nesselfieber',
});

const swollenShut = words({
  en: 'closed up, swollen/puffed/nearly/almost shut',
  de: 'zugeschwollen',
});

const hoarse = state({
  en: 'hoarse, croaky, husky, cough*, voice, drooling, throat, clawing, scratching .. tongue',
  de: 'heiser*, hustet, husten, stimme, krächz*, räuspert',
});

const allOver = words({
  en: 'all over, everywhere, covered, whole body, head to toe, spreading',
  de: 'überall, ganzen/ganzer/ganze körper, übersät, voller, breitet/breiten sich',
});

const stung = words({ en: 'stung', de: '*gestochen, wespenstich, bienenstich' });

export const signs = [
  {
    sign: 'allergicReaction',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(anaphylaxisNamed, longAgo),
      unless(within(4, any(body.lips, body.throat, ofChild(body.face)), swollen), gums, 2),
      close(body.lips, huge),
      together(within(4, body.eyes, swollen), any(allergen, hives, swollenShut)),
      together(hives, any(hoarse, vomit, pale, sleepy), allergen),
      near(hives, allOver),
      without(together(allergen, vomit, any(pale, sleepy, hoarse, allOver)), seemsWell),
      near(stung, any(body.lips, body.throat)),
      without(together(hives, allergen), seemsWell, mild),
      near(close(body.eyes, swollenShut), allergen),
    ],
  },
];
