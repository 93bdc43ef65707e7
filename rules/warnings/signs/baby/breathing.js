// Breathing that stops, is fast, noisy or hard work, or draws the chest in.
import {
  any,
  close,
  except,
  followedBy,
  measure,
  near,
  ofChild,
  state,
  together,
  unless,
  within,
  without,
  words,
} from '../../concepts.js';
import * as body from '../../words/body.js';
import { difficulty, not, severe, unending, unusual, worsening } from '../../words/degree.js';
import { longAgo, play } from '../../words/everyday.js';
import { seemsWell } from '../../words/states.js';

const distress = state({
  en: `gasp, gasps, gasped, gasping, apnoea*, apnea*, stridor, retraction*, retracting,
    recession*, recessing, indrawing, tracheal tug, suffocating, suffocated, respiratory distress,
    head bob*, head is bobbing, doing/did/started/gave/giving cpr, rescue breaths,
    no pulse/breathing/breath, turning blue, air hunger, starved of,
    cant get .. words/sentence out, cant finish a sentence, for air, fish out of water,
    get him/her going/breathing again, blow/blew in/on his/her face to, bring him/her back/round,
    like im drowning/suffocating, mouth to mouth, breath* again, sucking air,
    fighting for .. breath, owlet/snuza/monitor alarm*/went .. still/blue/grey/limp,
    no air in/going/coming`,
  de: `atemnot, luftnot, atemaussetzer*, atemstillstand, atempausen, hatte/macht/lange .. atempause,
    atemprobleme, atembeschwerden, schnappatmung, apnoe*, einziehung*, nasenflügeln, stridor, japst,
    japsen, ringt nach, erstickt, wiederbeleb*, reanim*, kein/keinen puls, lufthunger, nach luft,
    um luft, fisch auf dem trockenen, mund zu mund, beatmet, wieder geatmet/atmet/atmete,
    weiteratmet, kämpft .. um .. atemzug/luft`,
});

const breathWord = words({
  en: `breath, breaths, breathe, breathes, breathing, breathed, resps, respiration*,
    respiratory rate, inhales, inhaling, exhal*, get/getting .. air, for air, gulp/gulps of air,
    suck*/draw*/tak* .. air, inhale, air in, no air, enough air, breth, brething, breaving`,
  de: `atmet, atmen, atme, atmete, atem, atmung, atemzug, atemzüge*, atemfrequenz, atemgeräusch*,
    einatm*, ausatm*, geatmet, schnauft, schnaufen, luftholen, luft holen/holt,
    keine/kaum/schlecht/schwer/nach/richtig/wenig/genug/um luft, schnaufer, ka luft,
    luft kriegt/bekommt/kriegen/bekommen, schnauf, atemweg*, holt .. luft, jedem luftzug`,
});

const harmlessBreath = state({
  en: `breath* fine/normal/normally/ok/okay/well/easily/calmly/comfortably,
    breath* is/seems/sounds/looks/totally/completely/perfectly fine/normal/ok/okay/calm/good,
    no .. breathing problem*/issue*/trouble/difficult*,
    no trouble/problem*/difficult*/issue* .. breathing,
    breathing exercise*/technique*/monitor*/class*/sensor*/space/room, bad/smelly/milky breath,
    breath smell*, breath* through/out .. nose/contractions/labour, breath of fresh,
    hypnobirthing breath*, breathe through it, morning breath,
    holds/hold .. breath .. poos/pooing/poops/swim*/underwater/wind,
    not/isnt/never struggling/fighting/gasping .. breath*,
    no/without .. struggle/effort/change .. breath*,
    breath* .. is/seems/sounds fine/normal/ok/okay/calm/easy/steady, not holding my breath,
    hold* .. breath for fun, breath* .. for/in/during labour,
    hold/holds/holding .. breath .. reflex/water/pour, nothing wrong with .. breathing,
    breath* is/seems calm/quiet/steady/easy, breath* totally/completely/perfectly normal*,
    teach* .. deep breath*, keep checking hes/shes .. breathing, love listening to him/her breathe`,
  de: `atmet/atmung normal/ruhig/gut/frei/unauffällig/ok,
    atmet/atmung ist/aber/ganz/sonst/völlig normal/ruhig/gut/frei/ok,
    atmet/atmung ist/aber/sonst ganz normal/ruhig, luft durch die nase,
    durch die nase .. luft/atmen, atem riecht, frische/frischer luft, luft im bauch,
    atmet nicht schwer/schnell*/angestrengt/anders, keine .. beim atmen, bekommt/kriegt gut luft,
    atmung aus dem kurs, beim tauchen .. luft an, atmen/atmung unter/für der/die geburt`,
});

export const breath = except(breathWord, harmlessBreath);

const breathStops = words({
  de: 'atmet/atme .. nicht/kaum/nich, hält .. luft an, luft weg*, luft bleibt .. weg',
});

const pausing = state({
  en: `pause*, pausing, gap, gaps, stop, stops, stopped, stopping, forget*, hold*, held, skips,
    silence*, between, nothing for, start* .. again, restart*, another breath`,
  de: `pause, pausen, aussetzer*, setzt, ausgesetzt, hört .. auf, aufgehört, stockt, vergisst,
    stillstand, wieder .. angefangen/anfing/anfängt`,
});

const laboured = state({
  en: `fast, faster, quick, quickly, quicker, rapid*, racing, hard, harder, heavy, heavily,
    laboured, labouring, labored, shallow, effort, working, heaving, ragged, erratic, slow, slowly,
    tugging, straining, strained, hurried, frantic, jerky, uneven, tiring, exhausted, struggle,
    shoulders, bobs, like bellows`,
  de: `schnell*, hektisch*, flach, flache, angestrengt*, anstrengend, strengt, stoßweise, langsam*,
    rasend, hastig, gepresst, pumpt, arbeitet, abmühen, müht, quält, stoßartig, abgehackt,
    schultern, ruckartig, selten, wie ein blasebalg`,
});

const passingSpell = words({
  en: 'dream*, excit*, few seconds',
  de: 'träum*, freu*, paar sekunden',
});

const longPause = measure('seconds', (seconds) => seconds > 10);

const noisy = state({
  en: `grunt*, whistl*, squeak*, rasp*, harsh, crackl*, rattl*, high pitched, crowing, moan*,
    groan*, gurgl*, whoop*, noise/sound with/on/at every/each, noise*/sound* .. every/each,
    end of every/each, seal, bark*, ugh, click*, snor* .. awake, whine*, whinny, creak*, honk*,
    catch in, sigh with every`,
  de: `stöhn*, ächz*, pfeif*, quietsch*, rassel*, brodel*, fiep*, ziehend*, knorks*, grunz*,
    juchz*, geräusch* bei jedem, bei jedem .. geräusch*, seehund, bell*, nickt, winsel*, knarz*,
    brumm*`,
});

const wheezing = state({
  en: `wheez*, panting, pants like, whoop, whoops, whooping sound/noise, breathless,
    out/short of breath, puffing, huffing, gulping for`,
  de: `keucht, keuchen, keuchend*, röchel*, hechel*, giemt, giemen, kurzatmig*, außer atem/puste,
    schnauft wie, hyperventil*`,
});

const drawnIn = state({
  en: `suck*/pull*/draw*/cav*/dip*/sink*/tug*/dent* .. in/inwards/inward, going/goes .. inwards,
    going/goes right/deep in, suck*/pull*/dip*/sink* under/between/below, heaving, see saw*,
    seesaw*, pumping, hollow*, collaps*, popping in/out, goes/going in between, concave, retract*,
    disappears between`,
  de: `zieht/ziehen/saugt .. ein/rein/innen, zieht/ziehen sich, eingezogen, einzieht, nach innen,
    sinkt/fällt .. ein, kuhle, dellen, pumpt, wölbt .. innen, trichter`,
});

const nostrils = words({ en: 'nostril, nostrils, nose, nasal', de: 'nasenflügel, nasenlöcher' });

const flaring = state({
  en: 'flar*, wide, widen*, in and out, open and close, opening and closing',
  de: 'beben, bläh*, gebläht, weit, weiten, flattern, bewegen, gehen, auf und zu',
});

const moving = words({
  en: 'moving, move, rising, rise, going up',
  de: 'hebt, bewegt, heben',
});

const pumping = words({
  en: 'up and down, in and out, pumping, going',
  de: 'auf und ab, hoch und runter, hebt und senkt, pumpt',
});

// After NICE NG143: 60 a minute, over 50 from 6 months, over 40 from 12 months.
const isTooManyBreaths = (count, { ageDays }) => {
  if (ageDays === null || ageDays > 365) return count > 40;
  return count > (ageDays > 182 ? 50 : 59);
};

const manyBreaths = any(measure('number', isTooManyBreaths), measure('times', isTooManyBreaths));

const perMinute = words({
  en: 'a/per/one/1 minute/min, breaths, counted, rate',
  de: 'pro/der/einer minute/min, atemzüge*, gezählt, zähle, atemfrequenz',
});

const oxygen = words({ en: 'oxygen, sats, saturation, spo', de: '*sättigung, sauerstoff*' });

const lowSaturation = measure('number', (percent) => percent >= 50 && percent <= 93);

const airwayIllness = state({
  en: 'croup, bronchiolitis, rsv, asthma, inhaler',
  de: 'pseudokrupp*, krupp*, bronchiolitis, rsv, asthma*',
});

const air = words({ de: 'luft' });

const getting = words({ de: 'bekomm*, krieg*' });

export const signs = [
  {
    sign: 'breathing',
    help: 'ambulance',
    anyone: true,
    when: [
      unless(distress, any(play, longAgo), 4),
      followedBy(not, breath, 4),
      within(1, breath, not),
      breathStops,
      close(breath, difficulty),
      within(5, breath, pausing),
      without(within(4, breath, laboured), together(seemsWell, passingSpell)),
      near(breath, longPause),
      without(within(6, breath, noisy), seemsWell),
      without(close(breath, unusual), seemsWell),
      unless(ofChild(wheezing), play),
      near(any(body.ribs, body.chest, body.throat), drawnIn),
      near(any(body.belly, body.neck, body.skin), drawnIn, breath),
      near(body.ribs, breath),
      close(nostrils, flaring),
      within(5, body.chest, close(moving, not)),
      near(any(body.chest, body.belly), pumping, laboured),
      near(manyBreaths, perMinute, breath),
      near(oxygen, lowSaturation),
      without(near(airwayIllness, any(severe, worsening, unending, difficulty)), seemsWell),
      within(2, except(air, harmlessBreath), getting, any(not, difficulty)),
    ],
  },
];
