// What parents ask about a well child, day in and day out.
import { words } from '../../concepts.js';

export const sleep = words({
  en: `nap, naps, napping, napped, catnap*, snooz*, kip, doze, dozes, routine*, schedule*, bedtime*,
    regression*, sleep training/cycle*/cues/through, self settl*/sooth*, settle, settles, settling,
    resettl*, wake/awake window*, wakes, wakings, wakeups, overtired, early start*/morning*, lie in,
    night feed*/wean*, dream feed*, nights, stretch of, rocked, rocking, shush*, lullab*,
    white noise, blackout, night light, nightlight, swaddl*, sleeping/sleep bag*/sack, tog,
    cosleep*, co sleep*, bedshar*, own room/bed, mattress, bassinet, moses, dummy, dummies,
    pacifier, paci, soother, binky, thumb, comforter, cry it out, drop/drift/nod off,
    fall/falls/falling asleep, to sleep, clocks`,
  de: `*schläfchen, *schlaf, nickerchen, routine, *ritual*, rhythmus, einschlaf*, durchschlaf*,
    schläft .. ein/durch, schlafenszeit, schlaftraining, regression*, wachphase*, wachfenster,
    wachzeit*, übermüdet, nächte, ins bett, schaukeln, federwiege, rauschen, nachtlicht, spieluhr,
    puck*, schlafsack, tog, familienbett, beistellbett, eigene* zimmer/bett, matratze, schnuller,
    nuckel, schnulli, daumen, *kuscheltier, schmusetuch, zeitumstellung`,
});

export const milk = words({
  en: `supply, pump, pumps, pumped, express*, steril*, teat, teats, flange, formula, breastmilk,
    breastfed, breastfeeding, nursing, combi*, top up/ups, topping up, cluster*, letdown, nipple*,
    shield*, lanolin, tongue tie, engorge*, duct, ducts, boobs, colostrum, stash, freezer, freeze,
    fridge, defrost*, thaw*, reheat*, warmer, scoop*, ounces, burp*, wind, winded, winding, windy,
    gas, gassy, fart*, hiccup*, hics, posset*, spits up, reflux, colic*, gripe, infacol, vitamin*,
    multivit*, hungry, hunger, on demand, flow, breasts`,
  de: `milchmenge, milchbildung, *pumpen, *pumpe, abgepumpt*, abstill*, sterilis*, auskochen,
    sauger*, pre, *nahrung, muttermilch, mumi, stillzeit, stillhütchen, stillkissen, stillposition*,
    voll gestillt, zufütter*, zwiemilch, cluster*, milchspendereflex, milcheinschuss, milchstau,
    brustwarze*, zungenband*, kolostrum, vorrat, kühlschrank, einfrieren, auftauen, aufwärmen,
    *wärmer, bäuerchen, blähung*, pups*, schluckauf, speikind, reflux, *kolik*, fliegergriff,
    vitamin*, hunger, satt, nach bedarf, beim stillen`,
});

export const food = words({
  en: `wean*, blw, solids, puree*, mash*, finger food*, food, foods, meal, meals, mealtime*,
    recipe*, snack*, portion*, pouch*, porridge, cereal, veg, veggies, vegetable*, fruit, pasta,
    bread, cheese, butter, honey, salt, salty, sugar, spic*, juice, squash, cows/oat/goats milk,
    cook*, bake*, roast, fussy, picky, spoon*, fork, bowl*, plate*, bib, bibs, beaker, sippy, straw,
    open cup, allergen*, introduc*, eats, eat, taste*, flavour*, texture*, dinners, biscuit*, cake,
    chocolate, pizza, sushi, coffee, caffeine, diet, calories, protein, calcium, dinner, high chair,
    tray, overfeed*`,
  de: `beikost*, *brei, breifrei, blw, fingerfood, familienkost, familientisch, gläschen,
    quetschie*, rezept*, snack*, portion*, lebensmittel, ernähr*, müsli, gemüse*, obst, nudeln,
    brot, käse, butter, honig, salz*, zucker, gewürz*, kuhmilch, hafermilch, kochen, *gekocht*,
    backen, pürier*, mäkel*, wählerisch, löffel, gabel, teller, lätzchen, *becher, strohhalm,
    einführ*, isst, essen, schmeckt, geschmack, keks*, kuchen, schoko*, pizza, sushi, koffein,
    kalorien, *wurst, salami*`,
});

export const development = words({
  en: `milestone*, leap, leaps, spurt, develop*, tummy time, roll/rolls/rolling over,
    sit/sits/sitting up/unaided, crawl*, shuffl*, cruis*, pulls/pulling up, walk, walks, walking,
    walker, first steps, tiptoe*, clap*, wave, waving, points, pointing, babbl*, coo, cooing, talk,
    talking, words, mama, dada, language*, bilingual, signing, learn*, teach*, practi*, skill*,
    discover*, age, centile*, percentile*, growth, grow, grows, growing, weight gain, weighed,
    height, average, chart, red book, potty, toilet train*, pull ups`,
  de: `meilenstein*, *schub, sprung, sprünge, entwickl*, bauchlage, drehen, sitzen, krabbel*, robb*,
    hochziehen, laufen, lauflern*, erste* schritte, zehenspitzen, greifen, klatschen, winken,
    brabbel*, sprechen, wort, wörter, zweisprachig*, lern*, beibring*, üben, fördern, alter,
    *perzentile*, wachstum*, wächst, wachsen, zunehmen, *zunahme, gewicht, *größe, *umfang,
    durchschnitt*, *heft, töpfchen, trocken werden, windelfrei`,
});

export const playAndBehaviour = words({
  en: `play, plays, playmat, playgroup, playground, toy, toys, game*, book, books, story, stories,
    song*, sing*, music, screen*, tv, telly, cartoon*, activit*, entertain*, bored, boring, blocks,
    puzzle*, crayon*, sensory, tantrum*, meltdown*, strop*, bites, biting, hits, throws, chucks,
    shar*, disciplin*, boundar*, say/says/saying no, behav*, naughty, spoil*, attention, clingy,
    separation, stranger*, shy, jealous*, sibling*, cousin*, whin*, whing*, grizzl*, cranky, grumpy,
    witching, phase, habit*, cuddl*, frustrat*`,
  de: `spiel*, *spielzeug*, buch, bücher, vorlesen, *lied*, singen, musik, bildschirm*, fernseh*,
    beschäftig*, langweil*, *klötze, puzzle*, malen, *wutanf*, trotzphase, trotzanf*, autonomie*,
    beißt, haut andere, wirft, teilen, erzieh*, grenzen, nein, verhalten, verwöhn*, aufmerksamkeit,
    anhänglich, trennung*, fremdel*, schüchtern, geschwister*, quengel*, mecker*, nörgel*, theater,
    schreistunde*, *phase, *gewöhn*, kuschel*, frust*`,
});

export const care = words({
  en: `teething, teeth, tooth, teether, toothpaste, brush*, dentist, dribbl*, nails, nail, trim*,
    clipper*, hair, haircut, comb, wash, washing, bathe, bathing, baths, soap, shampoo, clean,
    cream, creams, lotion, moisturis*, balm, massage, sunscreen, suncream, spf, wipes, reusable*,
    nappy/dribble/heat/teething rash, cradle cap, scalp, flak*, acne, pimple*, milia, milk spots,
    eczema, dry/rough skin/patch*, chapped, chafed, creases, folds, birthmark*, flat spot/head,
    bald, sticky/gunky/watery eye/eyes, wax, snot*, snuffl*, sniffl*, sneez*, stuffy, bunged,
    saline, runny/blocked nose, constipat*, pellets, prunes, seedy, poonami, blowout*, mosquito*,
    graze*`,
  de: `zahn*, zähne*, zähnchen, beißring, *putzen, *bürste*, sabber*, *nägel, schneiden, haare,
    waschen, baden, seife, shampoo, reinigen, pflege*, *creme, *cremen, *salbe, lotion, heilwolle,
    *massage, sonnenschutz, feuchttücher, stoffwindel*, wunde* po, po .. wund/rot, milchschorf,
    kopfgneis, schupp*, *akne, *pickel*, neurodermitis, trockene/raue haut/stellen/wangen, falten,
    storchenbiss, muttermal, platt*, kahl*, verklebt*, ohrenschmalz, schnupfen, rotz*, niest,
    schnief*, schnorchel*, verstopft*, kochsalz*, nasensauger, verstopfung, *köttel, mücke*,
    schürf*, bäckchen`,
});

export const equipment = words({
  en: `buy, buying, bought, brand*, price*, cost*, cheap*, expensive, budget, second hand, gadget*,
    size, sizes, clothes, outfit*, wear, wearing, dress, layers, vests, sleepsuits, socks, shoes,
    hat, coat, mittens, snowsuit, laundry, stain, stains, pram, buggy, stroller, pushchair, sling,
    wrap, carrier, car seat, isofix, facing, monitor, gate, gates, guard, locks, covers, fan,
    humidifier, thermostat, app, log, logs, logged, logging, track, tracking, export, reminder*`,
  de: `kauf*, gekauft, marke*, preis*, kost*, günstig*, teuer, gebraucht*, *ausstattung, kleidung,
    klamotten, anziehen, ziehe/zieh ich, bodys, strampler, socken, *schuhe, *mütze*, hut, jacke,
    *anzug, wäsche, kinderwagen, buggy, trage, tragetuch, autositz, kindersitz, babyschale, isofix,
    reboarder, babyphone, *gitter, *schutz, *sicherung*, ventilator, *befeuchter, lüften, app,
    eintrag*, erinnerung*`,
});
