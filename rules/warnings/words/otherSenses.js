// Alarming words in a harmless sense. Inside these phrases they count for nothing, so a phrase
// belongs here only if nobody would report an emergency with it.
import { words } from '../concepts.js';

const death = words({
  en: `dying for/to a/some/know/meet/see/try/get/have/find/go, to die for, i/id .. die without,
    died/dying/die laughing, die/died/dying of embarrassment/boredom/shame/cuteness/laughter,
    bored/worried/sick to death, death of me, dead on my feet,
    phone/battery/boiler/car/laptop/machine/monitor/pump/fridge/freezer/steriliser died, kill time,
    kill/kills germs/bacteria, over my dead body, my old/social/sex life, shelf/battery life,
    id/could/would kill for, could murder a, dead tired/easy/cute/chuffed/set`,
  de: `lach/lache mich tot/schlapp/kaputt, lacht sich tot/schlapp/kaputt, totlachen, totgelacht,
    sterben/töten/morden für, zum sterben süß/langweilig/schön,
    sterbe/gestorben/sterben vor lachen/scham/neugier/hunger/langeweile/müdigkeit/peinlichkeit,
    vor lachen/scham/neugier .. gestorben/sterben, todmüde, toter/toten punkt, zeit totschlagen,
    ins grab bringen, für mein leben gern, mein altes leben`,
});

const collapse = words({
  en: `give/gives/gave/giving me a heart attack,
    hissy/giggling/laughing/sneezing/screaming/crying fit/fits, fit of the giggles, fits and starts,
    head is spinning with, doing my head in, get my head round/around, food/milk coma,
    terrible twos, nearly/almost fainted at the price*/cost/bill,
    nearly/almost fainted when she/he/they saw/heard, nearly/almost had a heart attack,
    will/would have a fit/stroke when/if, fit to fly`,
  de: `lachanf*, wutanf*, trotzanf*, putzanf*, fressanf*, niesanf*, kicheranf*, heißhungeranf*,
    nestbauanf*, tobsuchtsanf*, kaufanf*, lachkr*, heulkr*, krampfader*, aus allen wolken gefallen,
    decke auf den kopf, kopf raucht/schwirrt, schwirrt .. kopf, über den kopf wachsen/wächst,
    halben/fast herzinfarkt, milchkoma, fresskoma, such*/versuch*/nicht krampfhaft`,
});

const breath = words({
  en: `a breather, breathable, breathtaking, waste of breath, under my breath,
    drowning in laundry/washing/toys/work/advice/clothes/stuff/nappies/options,
    smother* .. in/with kisses/cream/love, fresh/dry air, air con*/fryer/purifier/dry, gas and air,
    all/got choked up`,
  de: `atmungsaktiv*, atemberaubend, verschnaufpause, brauche/brauch .. atempause,
    langen/langer atem, dicke luft, luftballon*, luftfeucht*, luftbefeucht*,
    ersticke/ertrinke/ertrinken/ersticken in wäsche*/arbeit/spielzeug/klamotten`,
});

const injury = words({
  en: `kitchen/highchair/table/tray .. like a crime/murder scene, bleeding/bleed us/me dry,
    bleed a/the radiator*, blood boil/orange*, burn* off .. energy, burn* .. calories,
    burn* the candle, burnt/burned/burn out, freezer burn,
    burnt/burned the toast/dinner/porridge/pan, hit and/or miss,
    hit/hits/hitting .. milestone*/regression/leap, fall*/fell apart/behind, fall*/fell in love,
    drop* off at, shake the habit, shake things up, burning question,
    ran/bumped into a friend/colleague, cost* an arm and a leg, my water bottle, blue murder`,
  de: `blutorange*, blutwurst, blutige* anfänger*, herz blutet, blutet .. herz,
    brennt .. auf der seele, brennt .. unter den nägeln, brennende frage, interessiert .. brennend,
    angebrannt, ausgebrannt, kalorien verbrenn*/verbrannt, auf jeden/keinen fall, aufgefallen,
    eingefallen dass, aus dem ärmel, schüttelt .. den kopf, kopfschütteln, zum .. schluck wasser,
    darf .. schluck wasser`,
});

const colour = words({
  en: `baby blues, white noise, red book, black and white, purple crying, once in a blue,
    till/until im blue in the face, wholegrain/dijon mustard, blue/green top/cheese/badge/light,
    grey hair/hairs`,
  de: `blaulicht, babyblues, weiße* rauschen, gelbe* heft, gelbe* u heft, grüne* licht,
    graue* haare, schwarz weiß`,
});

export const OTHER_SENSES = [death, collapse, breath, injury, colour];
