// How people ask when nothing is wrong.
import { opening, state, words } from '../../concepts.js';

export const askingWhenOrWhich = words({
  en: `what/which age, how many/much/often/long/soon/early/far/big/old/warm,
    how do/can/should/would/will i/we/you/people, how to/does/do/is/are, which, whats the/a,
    what kind/type/sort/size/time, where do/can/should/is/to, who, why do/does/is,
    what are/is/does/happens/helps/can/else/about/to/order/counts/goes,
    what should/will he/she/the/my/be/go, what do we/i .. need,
    when can/should/do/does/will/is/are/did/would, when to start/stop/move/switch/introduce,
    what was his/her/the, has he/she had`,
  de: `wann, wie viel/viele/oft/lange/lang/früh/warm/groß, wieviel*, welche, welcher, welches,
    welchen, welchem, wie .. ich/man/wir, wie geht/funktioniert, wo, woran, womit, wofür, wer,
    warum, wieso, was hilft/brauch*/bedeutet/ist/sind/kann/gehört/passiert/kostet/darf, wozu,
    weshalb`,
});

export const openingAQuestion = opening(
  words({
    en: 'what, whats, how, why, which, where, who, does, do, will, would, should, can, are, any',
    de: `was, wie, warum, wann, welche*, wo, darf, soll, gibt, hilft, braucht, ist die/der/er/sie,
      bleiben die, muss da/das`,
  }),
);

export const askingForIdeas = words({
  en: `best, tips, tip, trick*, ideas, idea, advice, suggest*, recommend*, worth, any good/use,
    any way to, option*, alternative*, vs, versus, pros, enough, ready,
    too early/soon/young/old/late, time to, yet, necessary, matter, mean, a thing, true,
    supposed/meant to, curious, wonder*, question, help with, does/do/will/would .. help/work,
    go away, grow out, whether, wanted to ask, want to check/know, made/makes/got me think*,
    is/are/it/that/or better, better to/for, time for a, about average/right`,
  de: `beste*, besser, lieber, tipp*, trick*, idee*, rat, erfahrung*, empfehl*, lohnt, sinnvoll,
    taug*, bringt .. was/etwas, alternative*, vorteil*, genug, reicht, reichen, bereit,
    zu früh/jung, nötig, notwendig, stimmt es/das, neugier*, frage, fragen, wissen, hilft, helfen,
    von allein/selbst, geeignet, gibt es, gibts, zufall, frag/frage mich, wollte .. fragen`,
});

export const askingLeave = words({
  en: `can/could/may i/we,
    can/could he/she/they .. have/eat/drink/go/use/wear/sleep/start/be/sit/see/hear,
    is it/that/this ok/okay/safe/fine/alright/bad,
    ok/okay/safe/fine/alright to/for/in/while/when/if, allowed, do i/we need/have, does he/she need,
    am i, should i/we, shall i/we, do i/we`,
  de: `darf, dürfen,
    kann/können/soll/sollte/sollen/muss/müssen/brauche/brauch/braucht/brauchen ich/wir/man,
    kann/soll/muss/braucht er/sie, erlaubt, ok, okay, geht das`,
});

export const askingYesOrNo = words({
  en: `are they/there/these/those/we,
    does/will/would/can/could/should it/that/this/he/she/they/a/an/my/his/her/the,
    do they/babies/you/people, or not, or is/just, is it/that/this/there/he/she`,
  de: `ist das/es, sind das/die, kann das/es, liegt das/es, bleibt/kommt/wird/macht/passt das, oder,
    ob`,
});

export const habit = words({
  en: `always, often, sometimes, occasional*, mostly, tends, whenever,
    every/each night/day/evening/morning/time, most days/nights/feeds, a/per day/night/week,
    evenings, mornings, lately, recently, these days, this/last/next week, for weeks/months,
    now and then, after feeds/meals/feeding, loves, likes, hates, prefers, times a night/day, takes,
    in the evening*/morning/mornings, gone from, used to, for the first time`,
  de: `oft, öfter, manchmal, meistens, gelegentlich*, ab und zu, jeden abend/tag/morgen, jede nacht,
    jedes mal, am/pro tag, täglich, abends, morgens, tagsüber, neuerdings, in letzter zeit,
    diese/letzte/nächste woche, seit wochen/monaten/kurzem/neuestem, beim, sobald, liebt, mag,
    hasst, gern, gerne, zum ersten mal`,
});

export const lightHearted = state({
  en: `lol, haha*, lmao, cute, adorable, hilarious, fun, lovely, love, nice, great, good, perfect*,
    brilliant, excit*, proud, enjoy*, joy, grin*, beam*, smil*, laugh*, giggl*, chat*, happy,
    healthy, fine, well, calm, gentle, gently, silly, daft, thanks`,
  de: `lol, haha*, süß*, niedlich, lustig, witzig, spaß, schöne*, toll*, super, prima, gut, gute*,
    perfekt*, bestens, stolz, genieß*, grins*, strahlt, lächel*, lach*, kicher*, glücklich,
    verliebt, gesund*, *vergnügt, sanft, weich, harmlos, problemlos, danke, freue, freut, freude`,
});

export const rulingOut = words({
  en: 'didnt fall/swallow/bang/bump/choke/touch',
  de: 'tut nicht weh',
});

export const advising = words({
  en: `your, youre, babies, newborns, toddlers, children, women, parents, may, such as, tend, tends,
    if/when you, you can/may/will`,
  de: `dein*, babys, säuglinge, kleinkinder, frauen, eltern, in der regel, wenn du,
    kannst du ihn/sie`,
});

export const planning = words({
  en: `would/id like, planning, thinking of, going to be, tomorrow, start, starting, begin, switch*,
    choose, decid*, prepar*, in advance, one day, avoid*, prevent*, protect*, risk*, safe, safer,
    safest, safety`,
  de: `möchte*, würde .. gern*, wollen, planen, morgen, nächste*, anfangen, starten, beginnen,
    umstell*, wechseln, ausprobieren, benutzen, verwenden, später, bald, vermeid*, vorbeug*, beuge,
    schütz*, sichere, sichern, risiko`,
});
