// Violence, threats and control at home.
import {
  any,
  close,
  except,
  followedBy,
  near,
  only,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { everydayQuestion } from '../../words/calm.js';
import { mayBePregnant } from '../../words/stages.js';

const violenceNamed = state({
  en: `domestic violence/abuse, being abused/beaten, abuses me, been raped/beaten/assaulted,
    womens refuge/shelter, abused/abusing/molested my/our/the/him/her, sexually abused/assaulted,
    coercive control, abusive relationship/partner/husband, sex with me while i was asleep/crying,
    had sex .. i said no/stop, is it/this/that abuse`,
  de: `häusliche* gewalt, misshandel*, frauenhaus, vergewaltigt, werde/wurde .. geschlagen/bedroht,
    missbrauch*, kindeswohlgefährdung, gewaltschutz*, sex obwohl ich nein, ist es/das .. gewalt`,
});

const assault = state({
  en: `punched, beat, beats, beaten, beating, strangl*, choked, chokes, throttl*, shoved, shoves,
    dragged, pinned, attacked, assaulted, raped, rapes,
    threw/pushed/slammed/held me against/down/into/across/to/over/on, threat*, forced/forces me,
    locked/locks me/us, hands round/around my, by the throat/neck/hair, kill me/us,
    put/laid/lays .. hand/hands on me, raised his hand/fist, lashed out, backhand*,
    threw .. plate/glass/chair/mug/knife at, if i tell anyone, if i leave him hell, ill be sorry,
    makes/made me have sex, sex .. said/say no,
    broke/broken my nose/arm/wrist/rib/ribs/jaw/finger/tooth, snap/break my neck/legs, split my lip,
    black eye, knocked me out/down, stamped/stomped on, spat at/on, twisted my arm/wrist,
    held me down, burnt me with, went for me, to scare/frighten me, im next, cushion/pillow over my,
    stabbed, smothered, spits at/on/in, elbowed, kneed, whipped, gagged me, tied me, bent my,
    ripped my, pulled me .. by, threw .. at me/my/her/him, drove .. at me, poured .. over me,
    holds me down, forces himself, forced himself, got me by, sex .. said/say stop`,
  de: `geschlagen, zusammengeschlagen, zugeschlagen, *prügel*, gewürgt, würgt mich, gestoßen,
    geschubst, gepackt, gezerrt, geohrfeigt, ohrfeige, geboxt, angegriffen, vergewaltig*, droht,
    *gedroht, bedroht, zwingt, gezwungen, eingesperrt, eingeschlossen, sperrt, gegen die wand,
    bringt mich/uns .. um, mich/uns .. umbringen/umzubringen, gescheuert, geknallt, gelangt,
    verpasst, geschmissen, hand ausgerutscht/erhoben, teller/glas/stuhl/tasse nach mir,
    wenn ich gehe macht/bringt/nimmt, wenn ich .. verlasse/erzähle, gegen meinen willen,
    nase/arm/rippe gebrochen, blaues auge, in den bauch getreten/geboxt, arm verdreht,
    auf mich losgegangen, kehle/hals zugedrückt, mit der faust, an die wand gedrückt,
    was/etwas antut/antun, kissen aufs gesicht, niedergeschlagen, verdroschen, gedroschen,
    gefesselt, angespuckt, bespuckt, kopfnuss, zu boden, die treppe runter gestoßen/geschubst,
    luft abgedrückt, festgehalten bis/und, nach mir geworfen, über mich hergefallen,
    an den haaren .. *gezerrt/*geschleift/gepackt/durch`,
});

const victim = words({
  en: 'me, us, my, the baby/kids/children, our, him, her, im next, tell anyone',
  de: 'mich, mir, uns, baby, kind, kinder, sohn, tochter, kleine, kleinen',
});

const adult = words({
  en: `husband, hubby, partner, boyfriend, bf, fiance, ex, other half, oh, dh, wife, girlfriend,
    his/her/their/babys/my dad/father, stepdad, in law, the father/dad`,
  de: `mann, ehemann, partner, partnerin, freund, verlobter, ex, exmann, exfreund, lebensgefährte,
    *vater, papa, schwiegermutter, meine frau/freundin`,
});

const he = words({ en: 'he, hes, hell', de: 'er' });

const harmless = words({
  en: `accident*, in his sleep, playing, playful*, pram, buggy, beat me to, beats me at, feelings,
    hit it off, hit the roof, to breastfeed`,
  de: 'versehen*, im schlaf, spielen, toben, kinderwagen, sich .. gestoßen, *tasche, koffer',
});

// A toddler or an unborn baby may do these too, so they need an adult to be named.
const strikingWord = state({
  en: `hit, hits, hitting, kicked, kicks, kicking, slap*, smack*, pushed, pushes, grabbed, grabs,
    bit me, hurt, hurts, hurting, threw/throws .. at, spat, pulled/pulls my hair, punches,
    headbutted, pinches, pinched, squeezes, flicks, shakes, yanks, yanked, scratches, scratched`,
  de: `schlägt, haut, gehauen, tritt, getreten, schubst, packt, wirft .. nach, wehgetan, tut .. weh,
    angespuckt, an den haaren, kneift, gekniffen, zerrt, schüttelt, kratzt`,
});

const herOwnDoing = words({
  en: 'i/ive/ill hit/hurt/slap*/smack*/pushed/grabbed, im going to hurt/hit',
});

const striking = except(strikingWord, herOwnDoing);

const rage = words({
  en: `drunk, drinking, drinks, argu*, row, fight, lost it, bruis*, black eye, police, sorry,
    hiding, scared, afraid`,
  de: `betrunken, besoffen, getrunken, streit*, gestritten, blaue flecken, blaues auge, polizei,
    entschuldigt, versteckt, angst`,
});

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
    says he will/would find us/me, hell find us/me`,
  de: `angst vor ihm, angst vor meinem mann/partner/freund/ex, angst .. nach hause,
    traue/trau mich nicht .. hause/heim/raus, zuhause/hause nicht .. sicher,
    angst um mein/unser leben, mich .. eingeschlossen, im bad eingeschlossen, verstecke mich/uns,
    darf nicht allein raus, mich am hals, ihn um erlaubnis, seine erlaubnis, weg ohne dass er,
    er findet uns/mich überall`,
});

const controlling = words({
  en: `wont/doesnt let me leave/out/see/go/have, not allowed to leave/see/go,
    taken/took/takes/hides/checks/smashed my phone/keys/passport/money/card/cards/bank, controls,
    tracks my/me, smash*, punch* .. wall/door, a knife/gun, violent, abusive, aggressive,
    break/breaking in, kick* .. door, stalk*, following me, outside .. house, banging on,
    took/takes/keeps all my money/wages, gives me no money, locks the door/doors, cut me off from,
    reads/checks my messages/texts, says hell take, wont let me call/phone/ring,
    wont let me take .. to the doctor/hospital/gp`,
  de: `lässt mich nicht .. raus/gehen/weg/haus, darf .. nicht .. raus/haus,
    handy/schlüssel/pass/geld/karte .. weggenommen/abgenommen/weg, kontrolliert, verbietet,
    randaliert, rastet .. aus, ausgerastet, zertrümmert, messer, waffe, gewalttätig, handgreiflich,
    aggressiv, tür ein/eintreten/eingetreten, lauert, stalkt, hämmert gegen, verfolgt mich,
    nimmt mir .. geld/handy, gibt mir kein geld, liest meine nachrichten, schließt .. ab wenn,
    isoliert mich, ortet, lässt mich nicht zum/zur arzt/hebamme, lässt mich nicht mit .. zum arzt`,
});

const gripped = words({ en: 'grabbed, squeezed', de: 'zugedrückt' });

const heHitsMe = words({
  en: 'he/hes .. hit/hits/slapped/slaps/hurt/hurts/pushed me/us',
  de: 'er schlägt mich/uns, schlägt er mich/uns/zu, er hat mich .. getreten/gehauen',
});

export const childActs = words({
  en: `toddler, son, tantrum*, phase, feed*, nursing, nappy, laugh*, teach, react, discipline,
    say no, told no, cant have, bump, ribs, frustrated, play*, toy*, hair, bottle, put him down`,
  de: `sohn, kleinkind, *wutanf*, phase, stillen, wickeln, lacht, beibringen, reagiere*,
    nicht darf/bekommt, nein, bauch, rippen, spiel*, zieht`,
});

const clingyChild = words({
  en: 'clingy, cries, room, toilet',
  de: 'anhänglich, weint, zimmer, klo',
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
    set him off, loses it, flies into`,
  de: `hat es nicht so gemeint, tut ihm leid, entschuldigt sich, selbst/selber schuld, provoziert,
    nur wenn er .. trinkt/getrunken/betrunken, überschminken, überschminke, abdecken,
    nirgendwo hin, nächste mal, wütend machen, wird er laut, tobt`,
});

const injuries = words({
  en: 'black eye, bruises, got/gets/getting physical/violent',
  de: 'veilchen, blaues auge, würgemale',
});

const meOrUs = words({ en: 'me, us', de: 'mich, mir, uns' });

const babyKicks = words({ en: 'kick*', de: 'tritt, getreten' });

export const signs = [
  {
    sign: 'violenceAtHome',
    help: 'violence',
    when: [
      violenceNamed,
      unless(within(10, within(5, assault, victim), any(adult, he)), harmless, 3),
      unless(close(followedBy(adult, striking, 6), victim), harmless, 4),
      unless(within(12, within(4, striking, victim, he), any(rage)), harmless, 4),
      unless(within(12, close(striking, victim), adult, rage), harmless, 4),
      afraidOf,
      near(controlling, adult),
      without(within(12, controlling, he, rage), harmless),
      near(adult, gripped, any(body.throat, body.neck)),
      without(heHitsMe, childActs, harmless),
      without(near(controlling, he), childActs, harmless, clingyChild),
      together(marks, excusing),
      without(near(injuries, adult), harmless),
      without(
        close(striking, meOrUs, he),
        childActs,
        harmless,
        everydayQuestion,
        only(mayBePregnant, babyKicks),
      ),
    ],
  },
];
