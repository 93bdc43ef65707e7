// Words of despair, of rage, of fear at home, and of a mind losing touch.
import { state, words } from '../../concepts.js';

export const darkMood = state({
  en: `hopeless*, worthless, pointless, useless, failure, failed, burden, empty, hollow, numb,
    despair*, desperate, darkness, dark thoughts/place, trapped, ashamed, disgust*, monster,
    hate myself/him/her/my, deserve*, punish*, ruin*, regret*, mistake, broken, breaking,
    cant cope, cant do/take/bear/stand/face this/it/any/anymore/another/much, had enough, no point,
    the point, no future/hope, way out, give/given/giving up, im done, dont care, feel nothing,
    nobody, no one, tell/told anyone/nobody, secret*, pretend* im, finally, relief, calm now,
    peace, peaceful`,
  de: `hoffnung*, wertlos, sinnlos, sinn mehr, nutzlos, versag*, last, belastung, leer, leere,
    verzweif*, dunkelheit, düster*, gefangen, schäm*, ekel*, monster, hasse, verdien*, *strafe*,
    ruinier*, bereue, fehler, kaputt, am ende, kann/will/mag nicht mehr, ertrag*,
    halte/halt .. nicht, keine kraft/zukunft, ausweg*, aufgeben, aufgegeben, alles egal,
    fühle .. nichts, niemand*, keiner, keinem, heimlich, endlich, erleichter*, erlös*, frieden`,
});

export const leavingLife = state({
  en: `die, dying, death, dead, kill*, alive, exist*, funeral, grave, goodbye*, farewell, letter,
    letters, note, my will, affairs, insurance, for good, forever, permanently, im/was/were gone,
    be gone, not/wasnt/werent/wont .. here/around, without me, better off, remember me, miss me,
    new mum/mother/wife, disappear*, vanish*, end it, ending, be over, it over,
    not/never .. wake/waking, never/not come/coming back, go through with, do it, method, decided,
    bridge, cliff, tracks, train, trains, roof, motorway, lorry, rope, blade*, razor*, wrists,
    jump*, swerv*, how many .. take, my life, i .. on purpose, myself .. purpose/deliberately,
    the river/sea, i died`,
  de: `sterbe*, stirbt, tod, tot, töte*, umbring*, leben, existier*, beerdigung, grab, abschied*,
    verabschied*, *brief, *briefe, testament, geregelt, *versicherung, für immer, endgültig,
    weg bin/wäre/sein, nicht mehr da/hier, ohne mich, besser dran, an mich erinnern, vermissen,
    neue/bessere mama/mutter/frau, verschwind*, schluss, beenden, aufwachen, nicht .. zurück*,
    durchzieh*, es .. tun, methode, entschieden, entschluss, beschlossen, brücke, gleis*, schienen,
    zug, fluss, dach, autobahn, lkw, strick, seil, *klinge*, *springen, absicht*, ein ende,
    alles/endlich .. vorbei, gegen .. baum`,
});

export const innerUrge = words({
  en: `thought, thoughts, thinking, think about/of, imagin*, pictur*, fantas*, urge*, impulse*,
    tempt*, wish, wished, wishing, hope i, hoping, plan, planned, i want/wanted to, feel/felt like,
    i nearly/almost/might/could, im going/about to, scared/afraid .. i/ill/myself, myself,
    in my head, my mind`,
  de: `*gedanke*, denke/denk/dachte, stelle/stell mir, vorgestellt, vorstellung*, bilder, drang,
    impuls*, wünsch*, hoffe, plan, geplant, überleg*, ich will/wollte/möchte/könnte, am liebsten,
    kurz davor, beinahe, hätte .. fast, angst .. ich, mich/mir selbst/selber, im kopf`,
});

export const rage = state({
  en: `rage, raging, fury, furious, angry, anger, temper, snap, snapped, lose/lost/losing/loses it,
    control, saw red, flipped, flips, explode*, screamed/shouted/yelled/screams/shouts at/in,
    shut up, shut him/her up, make him/her/it stop, wouldnt stop crying/screaming, rough, roughly,
    too hard, harder than, violent*, drunk, pub, row, argument, argued, jealous`,
  de: `wut, wütend, zorn*, hass, aggress*, ausgerastet, ausrast*, rastet, raste, durchgedreht,
    durchdreh*, nerven, beherrsch*, kontrolle, explodier*, angeschrien, angebrüllt, brüllt mich,
    schreit mich, endlich still/ruhig/ruhe, grob, zu fest/doll, gewalt*, betrunken, besoffen,
    *streit*, gestritten, eifersüchtig`,
});

export const coercion = state({
  en: `threat*, warned me, says/said hell/shell, if i leave/tell/go/left/told/ever/call,
    wont/doesnt let, not allowed, allows/lets me, permission, forc*, makes/made me, locks, locked,
    hid, hides, hiding, took/taken/takes my, checks/reads/tracks my,
    my phone/money/card/passport/keys/wages, police, escape, refuge, leave him, get away/out,
    nowhere, unsafe, not safe, eggshells, scared/afraid/frightened/terrified of/to/hell/he,
    finds/find out, sees this, comes/gets home/back, at me, against the wall/door,
    by the/my throat/neck/hair/arm, my throat/neck/wrist/wrists/arm/arms/hair/face, fist, fists,
    belt, weapon, gun, knife, bruis*, marks, sorry, calls me, never see`,
  de: `*droh*, wenn ich gehe/gehen/was/etwas/jemandem/ihn, lässt mich nicht,
    darf .. nicht/kein/keine, erlaubt mir, erlaubnis, verbiet*, verboten, zwing*, gezwungen,
    *sperrt, *geschlossen, versteck*, weggenommen, abgenommen, nimmt mir, kontrollier*, überwach*,
    ortet, mein/meine/meinen handy/geld/karte/pass/schlüssel, polizei, flieh*, flucht, weg von,
    hier raus/weg, nirgend*, nicht sicher, angst vor, traue/trau mich, erfährt, rausfindet,
    *kommt .. heim/hause, heimkommt, nach mir, auf mich, gegen die/den, am hals/arm/handgelenk,
    an den haaren, faust, gürtel, waffe, messer, blaue/blauen flecken, leid, beschimpf*,
    nie wieder`,
});

export const losingTouch = state({
  en: `voice, voices, whisper*, hearing, seeing, visions, shadow*, figure, figures, real, unreal,
    fake, copy, replac*, swap*, switched, impost*, watch* me/us, watched, followed, listening, spy*,
    camera*, microphone*, bugged, chip, implant*, signal*, message*, code, codes, coded, sign,
    signs, numbers, plot*, conspir*, government, agents, poison*, contaminat*, god, jesus, angel*,
    devil, demon*, satan*, evil, spirit*, soul, curse*, chosen, mission, powers, prophe*, pure,
    cleans*, sacrific*, universe, truth, convinced, believes, insists, paranoid, nonsense, rambling,
    racing, need .. sleep, havent/hasnt slept, tells/telling/told me, commands, orders,
    they know/put, they are/have .. watching/coming/put/done, they are going/trying/coming to,
    theyre going/trying/coming to`,
  de: `stimme, stimmen, flüster*, höre, visionen, schatten, gestalt*, echt, echte*, real,
    unwirklich, kopie, ersetzt, *tauscht, beobachte*, verfolg*, *hört .. ab, abgehört, spion*,
    kamera*, mikrofon*, wanze*, chip, sender, strahl*, signal*, botschaft*, nachrichten, code*,
    zeichen, zahlen, verschwör*, regierung, agenten, die/sie wollen, vergift*, verseucht, gott*,
    jesus, engel, teufel*, dämon*, satan*, böse, geist*, seele, *flucht, auserwählt*, auftrag,
    mission, kräfte, prophe*, gereinigt, opfer*, universum, wahrheit, überzeugt, glaubt, behauptet,
    wirr*, rasen, keinen schlaf, nicht geschlafen, sagt/sagen mir, befehl*, befiehlt`,
});

export const otherAdult = words({
  en: `husband, hubby, partner, boyfriend, bf, fiance, ex, wife, girlfriend, other half, stepdad,
    his/her/their/babys dad/father, babysitter, in law`,
  de: `mann, ehemann, partner*, freund, freundin, verlobter, ex, exmann, exfreund, frau, *vater,
    lebensgefährt*, babysitter*, schwieger*`,
});
