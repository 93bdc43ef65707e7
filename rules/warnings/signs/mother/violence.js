// Violence and threats at home.
import {
  any,
  close,
  except,
  followedBy,
  near,
  only,
  state,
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
    had sex .. i said no/stop, is it/this/that abuse, had sex with me while`,
  de: `häusliche* gewalt, misshandel*, frauenhaus, vergewaltigt, werde/wurde .. geschlagen/bedroht,
    missbrauch*, kindeswohlgefährdung, gewaltschutz*, sex obwohl ich nein, ist es/das .. gewalt,
    ihm rutscht .. hand aus`,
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
    holds me down, forces himself, forced himself, got me by, sex .. said/say stop,
    to scare/frighten us, burn/burning the house/flat down, set fire to the/our/me, fist through`,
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
    an den haaren .. *gezerrt/*geschleift/gepackt/durch, rutscht .. hand aus,
    zündet .. wohnung/haus an, wohnung/haus anzünden/anzuzünden`,
});

const victim = words({
  en: 'me, us, my, the baby/kids/children, our, him, her, im next, tell anyone',
  de: 'mich, mir, uns, baby, kind, kinder, sohn, tochter, kleine, kleinen',
});

export const adult = words({
  en: `husband, hubby, partner, boyfriend, bf, fiance, ex, other half, oh, dh, wife, girlfriend,
    his/her/their/babys/my dad/father, stepdad, in law, the father/dad`,
  de: `mann, ehemann, partner, partnerin, freund, verlobter, ex, exmann, exfreund, lebensgefährte,
    *vater, papa, schwiegermutter, meine frau/freundin`,
});

export const he = words({ en: 'he, hes, hell', de: 'er' });

export const harmless = words({
  en: `accident*, in his sleep, playing, playful*, pram, buggy, beat me to, beats me at, feelings,
    hit it off, hit the roof, to breastfeed`,
  de: 'versehen*, im schlaf, spielen, toben, kinderwagen, sich .. gestoßen, *tasche, koffer',
});

// A toddler or an unborn baby may do these too, so they need an adult to be named.
const strikingWord = state({
  en: `hit, hits, hitting, kicked, kicks, kicking, slap*, smack*, pushed, pushes, grabbed, grabs,
    bit me, hurt, hurts, hurting, threw/throws .. at, spat, pulled/pulls my hair, punches,
    headbutted, pinches, pinched, squeezes, flicks, shakes, yanks, yanked, scratches, scratched,
    bites the/our baby/son/daughter`,
  de: `schlägt, haut, gehauen, tritt, getreten, schubst, packt, wirft .. nach, wehgetan, tut .. weh,
    angespuckt, an den haaren, kneift, gekniffen, zerrt, schüttelt, kratzt`,
});

const noBlow = words({
  en: `i/ive/ill hit/hurt/slap*/smack*/pushed/grabbed, im going to hurt/hit,
    push* him/her in/on the swing, hurt/hurts his back/knee/shoulder, hit/hits the snooze,
    grabbed me/her/him/us a/some`,
  de: 'schlägt vor, packt .. warm/dick/tasche',
});

const striking = except(strikingWord, noBlow);

export const rage = words({
  en: `drunk, drinking, drinks, argu*, row, fight, lost it, bruis*, black eye, police, sorry,
    hiding, scared, afraid`,
  de: `betrunken, besoffen, getrunken, streit*, gestritten, blaue flecken, blaues auge, polizei,
    entschuldigt, versteckt, angst`,
});

const gripped = words({ en: 'grabbed, squeezed', de: 'zugedrückt' });

const heHitsMe = words({
  en: 'he/hes .. hit/hits/slapped/slaps/hurt/hurts/pushed me/us, he headbutted me in front',
  de: 'er schlägt mich/uns, schlägt er mich/uns/zu, er hat mich .. getreten/gehauen',
});

export const childActs = words({
  en: `toddler, son, tantrum*, phase, feed*, nursing, nappy, laugh*, teach, react, discipline,
    say no, told no, cant have, bump, ribs, frustrated, play*, toy*, hair, bottle, put him down,
    during a/his change, his cup/spoon/toy/book, respond, gentle hands, giggl*,
    when hes overtired/excited`,
  de: `sohn, kleinkind, *wutanf*, phase, stillen, wickeln, lacht, beibringen, reagiere*,
    nicht darf/bekommt, nein, bauch, rippen, spiel*, zieht, schaufel, abgewöhn*`,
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

      near(adult, gripped, any(body.throat, body.neck)),
      without(heHitsMe, childActs, harmless),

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
