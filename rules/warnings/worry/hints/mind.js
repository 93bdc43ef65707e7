// Words of despair and of rage.
import { state, words } from '../../concepts.js';

export const darkMood = state({
  en: `hopeless*, worthless, pointless, useless, failure, failed, burden, empty, hollow, numb,
    despair*, desperate, darkness, dark thoughts/place, trapped, ashamed, disgust*, monster,
    hate myself/him/her/my, deserve*, punish*, ruin*, regret*, mistake, broken, breaking, cant cope,
    cant do/take/bear/stand/face this/it/any/anymore/another/much, had enough, no point, the point,
    no future/hope, way out, give/given/giving up, im done, dont care, feel nothing,
    tell/told anyone/nobody, secret*, pretend* im, relief, calm now, peace, peaceful, unfit,
    unlovable, hates me, cant stop crying, cry all day, no joy, cant feel, dead inside, drowning,
    sinking, black hole, unbearable, too much for me, cant keep going, never get better, so low,
    rock bottom, alone in, sorry for everything, forgive me, not mine, stranger to me,
    waste of space/oxygen/air/skin, dead weight, disappointed .. i did/woke/am,
    dont love/want him/her/them, cant love, terrible/awful/worst mum/mom/mother/parent, near me,
    my own hands, my hands will/might, stop me, nobody/one cares/would/understands/notices,
    kinder to everyone, put up with me`,
  de: `hoffnung*, wertlos, sinnlos, sinn mehr, nutzlos, versag*, last, belastung, leer, leere,
    verzweif*, dunkelheit, düster*, gefangen, schäm*, ekel*, monster, hasse, verdien*, *strafe*,
    ruinier*, bereue, fehler, kaputt, am ende, kann/will/mag nicht mehr, ertrag*,
    halte/halt .. nicht, keine kraft/zukunft, ausweg*, aufgeben, aufgegeben, alles egal,
    fühle .. nichts, niemand*, keiner, keinem, heimlich, erleichter*, erlös*, frieden,
    schlechte* mutter/mama, rabenmutter, unfähig, hasst mich, weine nur/ständig, keine freude,
    innerlich tot, schwarze* loch, unerträglich, alles zu viel, nie besser, ganz unten, verzeih*,
    vergib*, fremd, gleichgültig, abgestumpft, ballast, zumutung, platzverschwendung,
    enttäuscht dass ich, liebe ihn/sie nicht, will ihn/sie nicht mehr, eigenen händen,
    haltet/halt mich auf, stoppt mich`,
});

export const leavingLife = state({
  en: `dying, dead, kill*, alive, exist*, funeral, grave, goodbye*, farewell, my will, affairs,
    insurance, for good, forever, im/was/were gone, be gone, not/wasnt/werent/wont .. here/around,
    better off, remember me, miss me, new mum/mother/wife, disappear*, vanish*, end it, ending,
    it over, not/never .. wake/waking, never/not come/coming back, go through with, method,
    how many .. take, my life, i .. on purpose, myself .. purpose/deliberately, i died,
    it to stop/end, all over with, over and done, switch myself off, slip away, fade away,
    not be here, out of their way/lives, off their hands, rid of me, last day/night/time with,
    eternal, heaven, about/of/for/own/my death, letters/notes/note for/to, letter .. older,
    it .. be over, to be it, will/ill be here/around next/tomorrow/by/for/much,
    without a/their/his/her mother/mum/mom, motherless, if i went/go now, not/dont/never recover,
    had killed me, that im still here/alive, tonight is the night, the insurance money, my wrists,
    i/ill/gonna/to do it, stop/sleep/away/gone permanently, life/cope/manage/happier .. without me,
    ive decided how/when/its, survive this/it, never/not come/coming home,
    if i just went/left/stopped, a date in mind, picked/chosen a date/day, how id do it,
    finds my body, made my mind up, made up my mind, now .. ive/have decided,
    to/i/ill/id/we/could/just/would/might/will/should/rather/wanna/and/or/me/both die`,
  de: `sterbe*, stirbt, tod, tot, töte*, umbring*, leben, existier*, beerdigung, grab, verabschied*,
    *brief, *briefe, testament, geregelt, *versicherung, für immer, endgültig, weg bin/wäre/sein,
    nicht mehr da/hier, besser dran, an mich erinnern, vermissen, neue/bessere mama/mutter/frau,
    verschwind*, schluss, beenden, aufwachen, nicht .. zurück*, durchzieh*, es .. tun, methode,
    entschluss, absicht*, ein ende, alles/endlich .. vorbei, es .. vorbei/aufhört,
    vorbei ist/sein/wäre, zu ende, nicht mehr gibt/gäbe, mich los, fort bin,
    letzte* tag/nacht/mal mit, ewige*, himmel, ruhe haben/finden, auslöschen, nicht mehr sein,
    gestorben, gibt es mich nicht, mich nicht mehr gibt, ich noch da/lebe, wenn ich .. gehe dann,
    ohne mutter/mama, nicht mehr aufwach*, beide ruhe/frieden, abschied nehm*/genommen,
    ohne mich .. besser*/leben/weiter*/klarkommen, mich entschieden und, nicht/nie wiederkomme*,
    wie ich es mache/tue, mich findet, am leben, abgeschlossen mit`,
});

export const means = words({
  en: `pills, tablets, sleeping pills, overdose, insulin, knife, knives, scissors, blade*, razor*,
    rope, noose, beam, ligature, exhaust, bridge, cliff*, tracks, railway, platform, level crossing,
    train, trains, the river/sea/canal/lake/reservoir, roof, balcony, ledge, the edge, top floor,
    multi storey, motorway, traffic, lorry, truck, a bus, the wheel, pillow, under the water,
    the window/wall/stairs, windowsill, car park, hose, the road, dose`,
  de: `*tabletten, *pillen, überdosis, insulin, messer, schere, *klinge*, strick, seil, balken,
    abgase, *brücke, klippe, gleis*, schienen, bahnsteig, bahnübergang, zug, züge, fluss, dach,
    balkon, geländer, abgrund, hochhaus, parkhaus, autobahn, gegenverkehr, lkw, lenkrad,
    gegen .. baum/wand, kissen, unter wasser, fenster, treppe, fensterbrett, fensterbank, dosis,
    schlauch`,
});

export const dangerousPlace = words({
  en: 'bridge, cliff*, tracks, railway, level crossing, reservoir, quarry, multi storey, the beam',
  de: '*brücke, klippe, gleis*, schienen, bahnübergang, steinbruch, hochhaus, den balken',
});

export const lingering = words({
  en: 'sitting, sat, standing, stood, parked, keep going/looking, drawn to, staring',
  de: 'sitze, saß, stehe, stand, geparkt, zieht mich, starre, immer wieder',
});

export const harmfulAct = state({
  en: `jump*, swerv*, step/stepping off/out, let/letting go, let/letting him/her go/fall/slip/sink,
    drop/dropping him/her, throw/throwing him/her/myself, push* him/her,
    hurt*/harm* him/her/them/myself, shake/shaking/squeez* him/her, smother*, strangl*, drown*,
    stab*, slam*, lash* out, walk*/driv* away/into/off,
    leave/leaving him/her somewhere/outside/there, get rid of him/her, take/taking them all,
    do something, cutting, go/going off the road, squeeze harder,
    punch/hit/bang/scratch*/cut/burn*/pinch* my own/thighs/arms/wrists/head, stop/stopped breathing,
    stopped taking/feeding/eating`,
  de: `springen, *zuspringen, runterspringen, spring, springe, loslassen, loszulassen,
    fallen lassen/zu, werfen, schmeißen, *schubsen, *stoßen, wehtun, wehzutun, weh tun, verletz*,
    schütteln, zudrücken, zuzudrücken, ersticken, erwürgen, ertränken, zustechen, zuschlagen,
    weglaufen, wegfahren, abhauen, aussetzen, loswerden, alle .. nehmen/schlucken, antun, anzutun,
    was dummes/schlimmes, *aufgekratzt, schlag/schlage/haue meinen/mir, nehme ihn/sie mit,
    liegen lassen und rausgehen/weggehen/gehen`,
});

export const readying = state({
  en: `saved/saving up, lined up, laid out, counted, counting, hidden, stash*, bought,
    looked/looking up, googl*, research*, written, wrote, sorted, arranged, prepared, worked out,
    picked, given/giving away, stood, standing, staring at, looking at, in front of me, in my hand,
    think about, sat on`,
  de: `gesammelt, *gelegt, gezählt, versteckt, gehortet, besorgt, gekauft, gegoogelt, nachgelesen,
    recherchiert, geschrieben, geregelt, vorbereitet, ausgesucht, verschenk*, stand, stehe, starre,
    vor mir, in der hand, denke/denk .. an, saß`,
});

export const innerUrge = words({
  en: `thought, thoughts, thinking, think about/of, imagin*, pictur*, fantas*, urge*, impulse*,
    tempt*, wish, wished, wishing, hope i, hoping, plan, planned, i want/wanted to, feel/felt like,
    i nearly/almost/might/could, im going/about to, scared/afraid .. i/ill/myself, myself,
    in my head, my mind, and wanted/want to, part of me, what if i, keep seeing, itd be easy,
    so easy, i mean it, for real, seriously, on purpose, deliberately, i pray,
    frightened/scared/afraid of what, before i do, until they/it/i bled/bleed*`,
  de: `*gedanke*, denke/denk/dachte, stelle/stell mir, vorgestellt, vorstellung*, bilder, drang,
    impuls*, wünsch*, hoffe, plan, geplant, überleg*, ich will/wollte/möchte/könnte, am liebsten,
    kurz davor, beinahe, hätte .. fast, angst .. ich, mich/mir selbst/selber, im kopf, wollte,
    ein teil von mir, was wenn ich, so einfach/leicht, meine .. ernst, ernsthaft, verlock*,
    sehnsucht, sehne, absicht*, bete, angst vor mir/meinen, damit ich .. spüre/fühle,
    bis es blutet`,
});

export const dwelling = words({
  en: 'keep/stop thinking/picturing/imagining, urge/urges to, fantas* about, drawn to',
  de: 'denke/denk ständig/dauernd/oft/immerzu, stelle/stell mir .. vor, den drang/impuls',
});

export const rage = state({
  en: `rage, raging, fury, furious, angry, anger, temper, snap, snapped, lose/lost/losing/loses it,
    control, saw red, flipped, flips, explode*, screamed/shouted/yelled/screams/shouts at/in,
    shut up, shut him/her up, make him/her/it stop, wouldnt stop crying/screaming, rough, roughly,
    too hard, harder than, violent*, drunk, pub`,
  de: `wut, wütend, zorn*, hass, aggress*, ausgerastet, ausrast*, rastet, raste, durchgedreht,
    durchdreh*, nerven, beherrsch*, kontrolle, explodier*, angeschrien, angebrüllt, brüllt mich,
    schreit mich, endlich still/ruhig/ruhe, grob, zu fest/doll, gewalt*, betrunken, besoffen`,
});
