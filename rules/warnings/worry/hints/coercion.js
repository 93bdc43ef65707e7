// Words of fear at home.
import { state, words } from '../../concepts.js';

export const otherAdult = words({
  en: `husband, hubby, partner, boyfriend, bf, fiance, ex, wife, girlfriend, other half, stepdad,
    his/her/their/babys dad/father, babysitter, in law`,
  de: `mann, ehemann, partner*, freund, freundin, verlobter, ex, exmann, exfreund, frau, *vater,
    lebensgefährt*, babysitter*, schwieger*`,
});

export const coercion = state({
  en: `threat*, warned me, says/said hell/shell, if i leave/tell/go/left/told/ever/call,
    not allowed, allows/lets me, permission, forc*, makes/made me, locks, locked, hid, hides,
    hiding, checks/reads/tracks my, my phone/money/card/passport/keys/wages, police, escape, refuge,
    leave him, get away/out, nowhere, unsafe, not safe, eggshells, finds/find out, sees this, at me,
    against the wall/door, by the/my throat/neck/hair/arm, fist, fists, belt, weapon, gun, knife,
    bruis*, marks, sorry, calls me, never see, pinned, held me, blocked the, stands/stood over,
    cornered, in my face, humiliat*, worthless, punish*, smashed, broke my, threw my, isolat*,
    not to see, my family/friends, allowance, receipts, follows, tracker, accus*, make him angry,
    set him off, flinch*, cover .. up, make up, lied to, this time, next time, again last,
    did it again, does it, promised, deserved, my fault, sex when/while, said no, restraining,
    injunction, when/before he comes/gets home/back, my throat/neck/wrist/wrists/jaw/ribs,
    wont/doesnt let me leave/out/see/go/have/call/take, begged, begging, finding out, find us/me,
    said stop, saying/said he would/will, trying the door, against the door, because of him,
    walked into a door, kicked the dog/cat/door, spat in, is outside, wouldnt give him/her back,
    im/am/were scared/afraid/frightened/terrified, teach me/her/him a lesson, regret it, unless i,
    answer back, whore, slut, bitch`,
  de: `*droh*, wenn ich gehe/gehen/was/etwas/jemandem/ihn, darf .. nicht/kein/keine, erlaubt mir,
    erlaubnis, verbiet*, verboten, zwing*, gezwungen, *sperrt, *geschlossen, versteck*, weggenommen,
    abgenommen, nimmt mir, kontrollier*, überwach*, ortet,
    mein/meine/meinen handy/geld/karte/pass/schlüssel, polizei, flieh*, flucht, weg von,
    hier raus/weg, nirgend*, nicht sicher, traue/trau mich, erfährt, rausfindet, nach mir, auf mich,
    gegen die/den, am hals/arm/handgelenk, an den haaren, faust, gürtel, waffe, messer,
    blaue/blauen flecken, leid, beschimpf*, nie wieder, festgehalten, hält mich fest, versperrt,
    baut sich, in die ecke, demütig*, erniedrig*, wertlos, bestraf*, zertrümmer*,
    kaputt gemacht/geschlagen, isolier*, meine/meiner familie/freunde*, taschengeld, kassenzettel,
    unterstellt, wütend mache*, zusammenzuck*, überschmink*, gelogen, diesmal, nächste* mal,
    wieder getan/gemacht, versprochen, verdient, meine schuld, nein gesagt, annäherungsverbot,
    wenn/bevor er .. *kommt, gebettelt, angefleht, findet uns/mich, ohne dass er, vor der tür,
    will rein, loch in, es war er, wegen ihm, mund zu, angespuckt,
    lässt mich nicht raus/gehen/weg/zum/zur, hab/habe/haben .. angst, fürchte, bereuen,
    widerspreche, mich fertig, schlampe, hure, tobt in/durch/und`,
});
