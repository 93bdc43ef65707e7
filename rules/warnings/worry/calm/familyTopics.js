// What people ask about an ordinary pregnancy, about recovery and about family life.
import { words } from '../../concepts.js';

export const appointments = words({
  en: `appointment*, scan, scans, ultrasound, screening, test, tests, testing, results, glucose,
    gtt, booking, check up/ups, checkup*, week/month/year check, review, heel prick, jab, jabs,
    vaccin*, immunis*, injection*, mmr, booster*, notes, regist*, book/booked in, forms,
    blood test*/group, needle, needles`,
  de: `*termin*, ultraschall*, screening, *test, *untersuchung*, vorsorge*, *werte, ergebnis*, ctg,
    mutterpass, *impf*, u #, anmeld*, *antrag*, kasse, krankenkasse`,
});

export const preparingForBirth = words({
  en: `birth plan/pool/partner/centre/ball/choices, water/home birth, giving birth, hypnobirth*,
    antenatal, nct, class, classes, course, doula, epidural, pethidine, gas and air, tens,
    pain relief, induc*, sweep, pessary, overdue, due date, breech, elective, planned, hospital bag,
    pack, packing, nesting, perineal, raspberry leaf, names, gender, trimester, maternity,
    paternity, baby shower`,
  de: `geburtsplan*, geburtshaus, geburtsvorbereit*, wassergeburt, hausgeburt, kreißsaal*, *kurs,
    *kurse, doula, pda, lachgas, einleit*, beckenendlage, steißlage, wunschkaiserschnitt, geplante*,
    kliniktasche, packen, packe, nestbau*, dammmassage, himbeerblätter*, namen, geschlecht,
    trimester, umstands*, mutterschutz, elternzeit, elterngeld, vorbereit*`,
});

export const usualDiscomforts = words({
  en: `nausea, nauseous, queasy, morning sickness, ginger, craving*, aversion*, heartburn, acid,
    indigestion, piles, haemorrhoid*, backache, back pain/ache, sciatica, pgp, spd, pubic, hips,
    twinge*, niggle*, ligament*, leg cramps, restless legs, varicose, veins, stretch marks, linea,
    insomnia, comfy, comfortable, dream, dreams, dreamt, snor*, hayfever, folic, supplement*,
    hormon*, baby blues, teary, weepy, pelvic floor, kegel*, abs, diastasis, physio, hair loss,
    libido, sex, contracepti*, coil, condom*, the/which pill, cycle, periods, bra, bras, jeans,
    tired, shattered, knackered, energy, rest, dark/brown line`,
  de: `übelkeit, ingwer, gelüste, heißhunger*, sodbrennen, hämorr*, rückenschmerz*, ischias*,
    symphyse*, hüfte*, mutterbänder*, wadenkr*, krampfader*, besenreiser, *streifen, schlaflos*,
    bequem*, träum*, geträumt, schnarch*, heuschnupfen, folsäure, magnesium, hormon*, heultage,
    babyblues, beckenboden*, rückbildung*, rektusdiastase, physio*, haarausfall, libido, sex,
    verhüt*, spirale, zyklus, bh, *müde, energie`,
});

export const outAndAbout = words({
  en: `holiday*, vacation, travel*, trip, flight*, fly, flying, plane, airport, hotel, camping,
    beach, abroad, weekend, wedding, party, birthday, christmas, easter, present, presents, gift*,
    photo*, restaurant, cafe, cinema, concert*, supermarket, shop*, farm, zoo, swim*, yoga, pilates,
    gym, exercis*, workout*, sport*, jog*, hik*, sauna, weather, summer, winter, sun, shade, rain*`,
  de: `urlaub*, ferien, *reise*, ausflug, flug*, fliegen, hotel, camping, strand, meer, *see,
    wochenende, hochzeit, feier*, geburtstag*, weihnacht*, ostern, geschenk*, foto*, restaurant,
    cafe, kino, konzert*, supermarkt, einkauf*, bauernhof, zoo, *schwimm*, yoga, pilates, *turnen,
    sport*, fitness*, joggen, wandern, radfahren, sauna, wetter, sommer, winter, sonne, regen`,
});

export const familyLife = words({
  en: `nursery, daycare, creche, childminder, childcare, nanny, work, job, office, boss, manager,
    shifts, visit*, grandparents, relatives, friends, other mums/moms/parents/babies/kids/children,
    group, groups, couples, relationship, bicker*, resent*, chores, housework, guilt*, me time,
    break, pet, pets, cat, puppy`,
  de: `kita*, krippe, tagesmutter, betreuung, *arbeit*, job, büro, chef*, schicht*, besuch*,
    großeltern, verwandt*, freunde*, andere/anderen mütter/mamas/eltern/babys/kinder*/paare,
    *gruppe, paare, beziehung, haushalt, aufteil*, gewissen, auszeit, haustier*, katze, welpe`,
});
