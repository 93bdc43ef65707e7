// How a body can look, sound, move and feel when something is wrong. No word proves it alone.
import { state, words } from '../../concepts.js';

export const lowAlertness = state({
  en: `flop*, slump*, sags, sagging, sagged, droop*, dangl*, hangs, limp, weak, weaker, weakly,
    weakness, feeble*, strength, silent, silence*, quiet, quieter, staring, stare, stares, stared,
    glazed, glassy, dazed, drowsy, keel*, unsteady, stagger*, stumbl*, confused, muddled, drunk,
    worn out, out of it, motionless, very/totally/completely/dead still, drift*, slipping away,
    focus*, barely there, vacant, blank, lifeless, spaced, conscious*, respond*, response, react,
    reacts, reacting, reaction, recognis*, recogniz*, rous*, stir, stirs, come/came/coming round/to,
    cant/wont/to wake, keep him/her awake, eyes shut/closed, open his/her eyes,
    lying/lies/lay/laying there, collaps*, faint*, blackout*, buckl*, fading, putty, doll, puppet,
    no sense, switched off, out cold, answer*, lolls, lolling, lolled, no push/fight/resistance,
    speech is/sounds/has/went, hanging there/down/limp/loose`,
  de: `hängt, hängen, hing, *sackt, sackte, kippt, kippte, baumel*, schlapp, schlaff*, schwach*,
    schwächer, kraft, kraftlos*, *spannung, lautlos, stumm, still, starrt, starrte, stiert, glasig*,
    benommen, verwirrt, durcheinander, betrunken, benebelt, *dämmer*, döst, leise, leiser,
    antwortet, erschöpft, betäubt, abwesend, teilnahms*, reagier*, reaktion, ansprech*, bewusst*,
    *wecken, wach zu, nicht/kaum wach, zu sich, bei sich, augen zu/auf, liegt/lag nur,
    liegt/lag .. da, war/ist .. weg, torkel*, taumel*, schwankt, puppe, lappen, rührt/regt sich,
    umgekippt, *geknickt, weggeknickt, sprache, nuckelt nur, erkennt .. nicht, schläft sofort`,
});

export const oddSound = state({
  en: `gasp*, gulping, heaving, grunt*, wheez*, gurgl*, foam*, froth*, moan*, groan*, whimper*,
    shriek*, screaming, screamed, screech*, howling, retch*, splutter*, pant, panting, puffing,
    hoarse, drooling, croak*, squeak*, rasp*, bark*, rattling, rattly, crackl*, whistl*, noise,
    sound, sounds, sounding, coughing, coughed, gagging, chok*, mew*, bleat*, yelp*, pitched,
    shrill, piercing, inconsolabl*, voice`,
  de: `japs*, schnappt, geschnappt, stöhn*, ächz*, keuch*, röchel*, gurgel*, brodel*, rasselt,
    schaum*, wimmer*, winsel*, gellend*, schrill*, kreisch*, würgt, geschrien, heiser*, hechel*,
    fiep*, quiek*, quietscht, speichel*, *geräusch*, klingt, hört sich, pfeif*, hustet, gehustet,
    bellt, bellend*, ton, sirene, stimme, am spieß, schreit seit`,
});

export const oddMovement = state({
  en: `twitch*, jerk*, stiff*, rigid, arch, arches, arched, arching, crunch*, trembl*, tremor*,
    shaking, shook, shaky, shudder*, judder*, jolt*, clench*, ticking, thrash*, smacking, pumping,
    writh*, bobs, bobbing, clawing, clutching, locked, quiver*, spasm*, flicker*, fluttering,
    rolled/rolling/roll back/up, episode*, spell, spells, funny turn, curled up, doubled,
    sucking/pulling/tugging/caving/dipping in, flar*, an/another attack`,
  de: `zuck, zuckt, zucken, zuckte, gezuckt, *zuckung*, steif*, starr, starre*, *zitter*, *krampft,
    krümm*, windet, schmatzt, überstreckt, pumpt, rudert, verdreh*, ruckt, ruckartig*, flatter*,
    unter strom, anfall, anfälle, attacke*, episode*, schübe*, bäumt, nickt, zieht .. ein, bebt`,
});

export const oddLook = state({
  en: `dusky, tinge*, drained, sweat*, clammy, swell*, swollen, puffed, puffy, bloated, bulg*,
    sunk*, hollow, caved, blister*, bubbl*, bruis*, ooz*, pus, weeping, blotch*, mottl*, marbl*,
    stained, lump, dent, peeling, raw, welts, gash, wound, split, gaping, bent, crooked, wonky,
    lopsided, bigger/fatter/thicker than, twice the, thinner, skinny, gaunt, losing weight, shiny,
    streak*, fleck*, speck*, sticking/poking/hanging/coming out, rock hard, taut, tight, waxy`,
  de: `verfärb*, *schweiß*, *schwillt, *geschwollen*, *schwellung, *gequollen, dick, dicke, dicker,
    prall*, *wölbt, blasen, bluterg*, fleckig, marmor*, *beule, delle, eingefallen*, eingesunken*,
    eiter*, nässt, *wunde, offen, klafft, verbogen, schief, krumm, dünner, nimmt ab, abgemagert,
    glänzt, schlieren, sprenkel, steht/guckt/hängt/kommt .. raus, *hart, spannt, gespannt,
    angelaufen, läuft .. an, quaddel*, doppelt so`,
});

export const oddFeeling = state({
  en: `numb, tingl*, crushing, squeez*, tearing, ripping, stabbing, sharp, pounding, thumping,
    racing, hammering, spinning, fuzzy, blur*, vision, sight, cant see, dreadful, awful, terrible,
    is/hes/shes/feel/so/very/really/looks/seems/this ill, unwell, poorly,
    feel/felt .. wrong/weird/strange/rough, vice, itch*, scratching, headache*, agony,
    the/a/of/and/feel/this pressure, pressure in/on/behind/down, looks/seems wrong/off,
    horrible/bad/sinking feeling, claw*`,
  de: `taub, kribbel*, *gefühl in/im, reißt, reißen*, sticht, stechen*, brennt, hämmer*, pocht,
    dröhnt, rast, flimmer*, verschwomm*, unscharf, elend, krank, mies, dreckig, furchtbar,
    mir .. schlecht/komisch/übel, schraubstock, *juck*, *kratz*, eng, druck in/im/auf/nach/hinter,
    gefällt mir .. nicht, dreht sich alles, sehe/seh .. nicht/kaum/wie/schlecht`,
});

export const oddWarmth = state({
  en: `hot, boiling, burning, roasting, scorching, furnace, freezing, icy, frozen, chilly,
    feels/felt/is/hes/shes/gone/so/and/really cold/cool, temp, temps, temperature, thermometer*,
    like/as ice, ice cold`,
  de: `heiß, heiße*, *heiß, glüh*, kocht, *kalt, kalte*, kühl, ausgekühlt, frier*, temperatur,
    *thermometer, fieber*`,
});

export const alarmingColour = state({
  en: `blue, bluish, blueish, purpl*, violet, grey, greyish, gray, ashen, white, pale, black,
    dark, darker, colour, color, coloured, colored`,
  de: `blau, blaue*, bläulich*, lila*, violett*, grau, graue*, gräulich*, weiße*, ganz/fast weiß,
    *blass, *bleich, fahl, schwarz*, dunkel*, dunkle*, *farbe, *farben, farblos*`,
});

export const otherColour = state({
  en: 'yellow*, green*, red, redder, reddish, pink*, brown*, orange, rust*',
  de: 'gelb*, *gelb, grün*, *grün, rot, rote*, rötlich*, hellrot*, knallrot*, rosa*, braun*',
});

export const wetness = state({
  en: `gush*, trickl*, soak*, pour*, flood*, drench*, drip*, seep*, puddle, pool of, fluid, liquid,
    watery, running/runs/ran down/out, damp, gone through, ran/runs/running into/onto,
    all/so/getting/soaking wet, wet through/patch/myself`,
  de: `schwall*, tröpfel*, tropft, rinnt, sicker*, ström*, *nass, feucht, pfütze, *lache,
    flüssigkeit, wässrig*, läuft/lief .. raus/runter/aus, es läuft, durchge*, durchnässt,
    hört nicht auf zu`,
});

export const privateParts = words({
  en: `vagina*, cervix, womb, down there/below, between my legs, down my legs/leg/thighs, out of me,
    knickers, underwear, pants, pad, pads, liner, wiped, discharge, scar, stitches, wound`,
  de: `scheide, muttermund, gebärmutter, unten, untenrum, zwischen den beinen, aus mir, slip,
    unterhose, *binde, *binden, vorlage*, *einlage*, ausfluss, wochenfluss, *narbe, *naht`,
});

export const air = words({
  en: 'air, airway, lungs, nostril*, oxygen, puff',
  de: 'luft, lunge, nasenflügel, sauerstoff, puste',
});
