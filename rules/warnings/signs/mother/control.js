// Fear of someone at home, being controlled, and injuries that are hidden or excused.
import { any, near, state, together, within, without, words } from '../../concepts.js';
import { adult, childActs, harmless, he, rage } from './violence.js';

const afraidOf = words({
  en: `scared/afraid/frightened/terrified of him,
    scared/afraid/frightened/terrified of my husband/partner/boyfriend/ex/bf,
    scared/afraid/frightened/terrified .. go home,
    scared/afraid/frightened/terrified .. what he/hell,
    scared/afraid/terrified .. he comes/gets home/back, not/dont .. safe at/in .. home/house,
    not/dont .. safe with/around him, fear/scared/afraid for my/our life/lives/safety,
    im not allowed out, im not allowed to leave, he checks my phone, hiding from him/my,
    locked myself/ourselves in, walking on eggshells,
    before he gets/comes back/home .. escape/leave, need to escape, woke up to him having,
    ask/need his permission, ask him for permission, leave .. without him finding/knowing,
    says he will/would find us/me, hell find us/me,
    not/dont .. safe with/around my husband/partner/boyfriend/ex,
    things/it got/get/gets/turned physical/violent, beg/ask for .. money from him,
    have to ask/beg for .. money, no one will believe me, nobody will believe me,
    im/am not allowed to see/speak/talk/call/leave, money .. unless i,
    scared/afraid/frightened/terrified of my/the babys father/dad`,
  de: `angst vor ihm, angst vor meinem mann/partner/freund/ex, angst .. nach hause,
    traue/trau mich nicht .. hause/heim/raus, zuhause/hause nicht .. sicher,
    angst um mein/unser leben, mich .. eingeschlossen, im bad eingeschlossen, verstecke mich/uns,
    darf nicht allein raus, mich am hals, ihn um erlaubnis, seine erlaubnis, weg ohne dass er,
    er findet uns/mich überall, bei/mit meinem mann/partner/freund/ex nicht .. sicher,
    um *geld betteln, mir .. keiner/niemand glauben wird, damit ich nicht rauskomme/wegkomme,
    darf nicht allein/alleine zur/zum, fürchte mich vor ihm/meinem/dem, angst vor dem vater`,
});

const controlling = words({
  en: `wont/doesnt let me leave/out/see/go/have, not allowed to leave/see/go,
    taken/took/takes/hides/checks/smashed my phone/keys/passport/money/card/cards/bank,
    tracks my/me, smash*, punch* .. wall/door, a knife/gun, violent, abusive, aggressive,
    break/breaking in, kick* .. door, stalk*, following me, banging on,
    took/takes/keeps all my money/wages, gives me no money, locks the door/doors, cut me off from,
    reads/checks my messages/texts, says hell take, wont let me call/phone/ring,
    wont let me take .. to the doctor/hospital/gp, so i cant leave/escape,
    so i cant get out/away/past, blocks/blocked the door/doorway/exit, decides who i/what,
    takes/took my bank, outside .. house and/again/shouting,
    controls me/my/everything/what/who/all`,
  de: `lässt mich nicht .. raus/gehen/weg/haus, darf .. nicht .. raus/haus,
    handy/schlüssel/pass/geld/karte .. weggenommen/abgenommen/weg, verbietet, randaliert,
    rastet .. aus, ausgerastet, zertrümmert, messer, waffe, gewalttätig, handgreiflich, aggressiv,
    tür ein/eintreten/eingetreten, lauert, stalkt, hämmert gegen, verfolgt mich,
    nimmt mir .. geld/handy, gibt mir kein geld, liest meine nachrichten, schließt .. ab wenn,
    isoliert mich, ortet, lässt mich nicht zum/zur arzt/hebamme, lässt mich nicht mit .. zum arzt,
    versperrt .. tür/weg, bestimmt wen/mit/was ich, nimmt mir .. karte/pass/schlüssel,
    kontrolliert mich/mein*/alles/jeden`,
});

const clingyChild = words({
  en: 'clingy, cries, room, toilet, loo',
  de: 'anhänglich, weint, zimmer, klo, raum, tablet, wegnehme',
});

const marks = state({
  en: `black eye, bruise, bruises, bruised, bruising, split/fat lip, finger marks,
    marks on/round my, got physical, gets physical/violent/nasty/rough, violent, hit, slapped,
    pushed, grabbed, hurt me, hurts me, frightens me, scares me`,
  de: `blaues auge, veilchen, blaue/blauen flecken, bluterg*, würgemale, aufgeplatzte lippe, grob,
    schlägt, geschlagen, macht mir angst, wehgetan`,
});

const excusing = state({
  en: `he didnt mean, he says sorry, he said sorry, he promised, hes sorry, my own fault,
    says its my fault, provoked, wound him up, his temper,
    only when hes drunk/stressed/drinking/angry, hes a good dad,
    cover/hide a/the/my .. black/bruise*/marks, nowhere to go, next time its, make him angry/mad,
    set him off, loses it, flies into, got out of hand, escalated`,
  de: `hat es nicht so gemeint, tut ihm leid, entschuldigt sich, selbst/selber schuld, provoziert,
    nur wenn er .. trinkt/getrunken/betrunken, überschminken, überschminke, abdecken, nirgendwo hin,
    nächste mal, wütend machen, wird er laut, tobt, eskaliert`,
});

const injuries = words({
  en: 'black eye, bruises, got/gets/getting physical/violent',
  de: 'veilchen, blaues auge, würgemale',
});

const dread = state({
  en: `knot in my, dread*, i freeze/flinch/shake/panic/tremble, feel sick, terrified,
    heart races/pounds`,
  de: 'zucke .. zusammen, erstarre, zittere, wird mir schlecht, panik, angst, herzrasen',
});
const hisReturn = words({
  en: 'hear his key/keys/car/van/footsteps, his key in the',
  de: 'seinen/sein/seine schlüssel/auto/schritte .. höre, höre .. seinen/seine schlüssel/schritte',
});

const appeasing = words({
  en: `or/otherwise/else he gets/turns/goes nasty/violent/mental/ballistic,
    hell go mental/ballistic/spare, so he doesnt hurt/hit me/us, i/ill pay for it later,
    makes me pay, daren/darent`,
  de: `sonst wird er gemein/böse/grob/laut/aggressiv, sonst rastet/flippt/tickt er,
    damit er nicht ausrastet/ausflippt/zuschlägt, muss .. dafür büßen, lässt mich .. büßen`,
});

const concealing = words({
  en: `long sleeves, a scarf, concealer, cover*, hide, hiding, delete, lied, told the,
    doesnt/dont see, nobody sees/knows`,
  de: `lange ärmel, schal, rollkragen*, versteck*, lösche*, gelogen,
    keiner/niemand sieht/weiß/merkt`,
});
const hisDoing = words({
  en: `what he did/does, what hes done, marks he left, it was him, walked into a door/cupboard,
    he checks/reads my`,
  de: `was er .. gemacht/getan/angetan, dass er es war, gegen die/eine tür gelaufen,
    er liest/kontrolliert mein*`,
});

const ignoringNo = words({
  en: `doesnt/wont/didnt/wouldnt stop when i say/said/ask/asked/beg/begged/cry,
    carries/carried on when/after i, take no for an answer in bed`,
  de: 'hört/hörte nicht auf wenn/als/obwohl ich, macht/machte .. weiter obwohl/wenn ich',
});
const inBed = words({
  en: 'sex, in bed, it hurts, i dont want to',
  de: 'sex, mit mir schlafen, wehtut, ich nicht will, nein sage/sagte/gesagt',
});

export const signs = [
  {
    sign: 'violenceAtHome',
    help: 'violence',
    when: [
      afraidOf,
      near(controlling, adult),
      without(within(12, controlling, he, rage), harmless),
      without(near(controlling, he), childActs, harmless, clingyChild),
      together(marks, excusing),
      without(near(injuries, adult), harmless),
      near(dread, hisReturn),
      without(appeasing, childActs),
      near(concealing, hisDoing),
      near(ignoringNo, any(adult, inBed)),
    ],
  },
];
