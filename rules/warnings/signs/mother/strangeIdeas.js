// Mania, and ideas that may be delusions although she tells them as plain fact.
import {
  any,
  atLeast,
  close,
  followedBy,
  measure,
  near,
  state,
  together,
  unless,
  words,
} from '../../concepts.js';
import { herPartnerSpeaks } from './psychosis.js';
import { figureOfSpeech, firstPerson } from './selfHarm.js';

const sleepless = near(
  words({
    en: 'havent/hasnt/not slept, no/without sleep, been awake',
    de: 'nicht/nichts .. geschlafen, ohne schlaf, schlafe .. nicht, tagen wach',
  }),
  any(
    measure('days', (days) => days >= 2 && days < 14),
    words({ en: 'days, nights, since the birth', de: 'tagen, nächte*, seit der geburt' }),
  ),
);

const noNeedOfSleep = words({
  en: `i/she dont/doesnt .. need .. sleep, no need .. sleep, not .. tired,
    and dont/doesnt need .. sleep, havent needed .. sleep/bed, sleep is for other,
    sleep is .. waste/unnecessary`,
  de: `brauche/brauch/braucht keinen schlaf, nicht/kein .. müde,
    schlaf ist .. zeitverschwendung/überflüssig/unnötig`,
});

const elated = state({
  en: `racing thoughts, thoughts/mind/brain .. racing, invincible, euphoric, amazing,
    so much energy, full of energy/ideas, buzzing, talking .. fast/nonstop, paranoid, confused,
    mile a minute, talks .. fast/nonstop/constantly, wired, hyper, on top of the world,
    never felt better, genius, cleaning all night, agitated, pacing, incredible, unstoppable,
    electric, elated, superhuman, so alive, so many ideas, thoughts are so/too fast,
    started .. businesses, written # pages, spent thousands`,
  de: `gedanken rasen, unbesiegbar, euphorisch, großartig, voller energie/ideen, aufgedreht,
    redet .. ununterbrochen/schnell/pausenlos, paranoid, verwirrt, wie ein wasserfall, überdreht,
    putzt .. nacht, nie besser, getrieben, fantastisch, grandios, genial, unaufhaltsam,
    so viele ideen, gedanken sind so/zu schnell, firmen gegründet, # seiten geschrieben`,
});

const need = words({ en: 'need', de: 'brauche, brauch' });

const saying = words({
  en: 'says, thinks, believes, convinced, talk*',
  de: 'sagt, glaubt, denkt, überzeugt, redet',
});

const strangeIdea = state({
  en: `agents, the government, divine, spirits, aliens, angels, a prophet, cursed, saviour,
    plotting, implanted, a goddess, prophecy, apocalypse, a clone, a robot, microchip*, cameras in,
    the devil, a demon, demons, possessed, satan, bugged, cameras, evil, poison*, swapped, replaced,
    codes, watching me/us, in the walls, holy, soul, sinful, sins, mission, universe, destiny,
    spirit, ghost*, witch, signals, conspiracy, spies, microphones, powers, shadows, shadow people,
    salvation, lizard*, staged, replicas, tracked, controlled by, frequencies, end of the world`,
  de: `kameras, geister, klon, opfern, prophet*, prophezeiung, wiedergeburt, göttlich*, teufel,
    besessen, botschaften, außerirdisch*, dämon*, vergiften, böse, vergiftet, vertauscht,
    ausgetauscht, eine puppe, in den wänden, heilig, seele, sünde*, mission, universum, hexe*,
    signale, wanzen, mächte, erlös*, gefälscht, inszeniert, ferngesteuert, frequenz*, funken,
    doppelgänger*, weltuntergang`,
});

const believing = words({
  en: `i know, i can see/tell/feel, convinced, believes, insists, thinks, i realised, certain,
    have put, are sending, nobody/one believes, telling me, tells me, keeps saying, told me,
    i must, says, im sure, speaks to me, i believe`,
  de: `ich weiß, weiß jetzt, überzeugt, glaubt, behauptet, erkannt, sicher dass, sei, schicken,
    schickt, niemand/keiner glaubt, versteckt, installiert, denkt, sagt, ich bin sicher,
    spricht zu mir, ich glaube`,
});

const persecuting = state({
  en: `trying/going/plotting/planning/want to take/steal/kill/poison/swap/replace my/the/our baby,
    listening through/in, following/tracking/filming/recording/monitoring me/us, out to get,
    against me, reading my thoughts/mind, controlling my thoughts/mind, to steal him/her,
    is/are after me/us/our/my, coming for me/us`,
  de: `baby/kind .. stehlen/klauen/entführen/austauschen/vergiften, verfolg* mich/uns, hör* .. ab,
    hinter mir/uns her, gegen mich verschworen, filmen mich/uns, hinter unserem/meinem/dem .. her`,
});

const persecutors = words({
  en: `they, theyre, people, someone, somebody, neighbours, midwives, nurses, doctors, government,
    police, everyone`,
  de: 'leute, jemand, nachbarn, hebammen, schwestern, ärzte, regierung, polizei, alle, die wollen',
});

const bystanders = words({
  en: `radio, tv, telly, news, newsreader, songs, lyrics, adverts, monitor, clock, numbers,
    number plates, cars/vans outside, birds, strangers, helicopter*`,
  de: `radio, fernseh*, nachrichten, lieder, werbung, babyphone, babyfon, uhr, zahlen, kennzeichen,
    autos, vögel, fremde, hubschrauber`,
});
const aimedAtHer = words({
  en: `is/are/all/talking/talks/talk/whispering about me/us, there/meant for me,
    is/are a message/code/warning, telling me what i, know/knows my thoughts, watching me`,
  de: `reden/redet/sprechen/spricht/berichten .. über mich/uns, wegen mir da, meinetwegen da,
    sagen/sagt mir was ich, meine gedanken, meinen mich, handeln von mir, an mich gerichtet`,
});

const unnamedOthers = words({
  en: 'someone, somebody, they, theyve, theyre',
  de: 'jemand, irgendwer, irgendjemand',
});
const tampering = words({
  en: 'put/puts/putting/slipping/adding something in/into/to, tamper*, drugging, drugged',
  de: 'mischt/mischen/tut/kippt was/etwas in/ins, was/etwas in/ins .. gemischt, manipuliert',
});

const misidentifying = words({
  en: `chang*/turn*/morph* into someone/somebody else, eyes/face arent/isnt his/hers,
    i died in/during/at, badness/evil out of, get the badness/evil out, its all connected,
    everything is connected, he/she was sent to save, my milk is poison/toxic/evil,
    people living in the attic/loft/walls, putting drugs/poison in my,
    thinks/believes the baby is a doll/robot/clone, replaced by someone/somebody who looks,
    replaced by a/an double/copy/impostor/lookalike`,
  de: `nicht das kind/baby das ich, gesicht verwandelt/verändert sich ständig,
    ich bin .. geburt gestorben, das böse aus/in, alles hängt .. zusammen, geschickt um .. retten,
    meine milch ist gift/giftig/vergiftet, hält sich für gott/jesus/maria/auserwählt,
    für die jungfrau`,
});

export const signs = [
  {
    sign: 'maniaOrStrangeIdeas',
    help: 'urgent',
    when: [
      atLeast(2, sleepless, noNeedOfSleep, elated),
      together(close(noNeedOfSleep, firstPerson), need),
      near(sleepless, herPartnerSpeaks, saying),

      unless(near(strangeIdea, believing), figureOfSpeech, 3),
      close(persecuting, persecutors),
      followedBy(bystanders, aimedAtHer, 5),
      followedBy(unnamedOthers, tampering, 3),
      misidentifying,
    ],
  },
];
