// Hallucinations, false beliefs and confusion, told by her or by a partner.
import { any, except, near, state, unless, within, words } from '../../concepts.js';
import { figureOfSpeech } from './selfHarm.js';

const hallucinating = state({
  en: `hallucinat*, psychosis, psychotic, delusion*, manic, mania, hear*/heard voices, the voices,
    voice/voices .. tell*/told/say*/whisper*, voice/voices in my/her head,
    see/sees/seeing .. people/things/figures/shadows/faces .. arent/isnt/not/nobody/one,
    seeing things/people/figures/shadows, talk* to people who, talk* nonsense/gibberish,
    not/isnt making .. sense, doesnt know where/who/what .. is, no one else can,
    nobody else can/hears/sees, only i can, people/someone/man in the loft/attic/walls,
    walls are breathing/moving/melting/talking, see/seeing dead people, someone is in my head,
    things that arent/werent there, hear*/see* things no, smell* things that, putting thoughts in,
    i/you/keep hear/hearing people talking/whispering,
    someone/somebody/something .. speaks/talks/speaking/talking to me through/from,
    gives/giving me orders/commands`,
  de: `halluzin*, *psychose, psychotisch, wahnvorstellung*, verfolgungswahn, manisch,
    höre/hört/hör .. stimmen, stimme/stimmen .. sagt/sagen/befiehlt/befehlen/flüster*,
    stimme/stimmen im/in .. kopf, sieht/sehe .. leute/gestalten/schatten/dinge/menschen,
    redet/spricht/rede .. wirr*/zusammenhanglos*/unsinn, wirres zeug, weiß nicht .. wo/wer sie ist,
    niemand/keiner sonst .. sieht/hört, nur ich .. sehe/höre, wände bewegen/atmen/sprechen/reden,
    sehe tote, jemand ist in meinem kopf, die nicht da sind, gedanken eingepflanzt/eingegeben,
    spricht/redet jemand zu/mit mir, gibt/geben mir befehle`,
});

const falseBelief = state({
  en: `antichrist, messiah, god .. told/telling/chose/wants/speaking/sent, special powers/mission,
    secret/coded/sending messages/signals, messages .. tv/radio, tv/radio .. messages/talking,
    sending me messages/signs,
    been/was/they/someone swapped/replaced/switched .. baby/him/her/hospital,
    baby/he/she/hes/shes .. been swapped/replaced/switched, not/isnt .. my/her/our real baby,
    baby/he/she .. isnt/not .. mine/hers/real, impost*, is evil, spying,
    being watched/followed/poisoned, theyre/are watching/following/after me/us/her, to poison,
    poisoning me/her/my/the, read*/control* my/her thoughts/mind, not/isnt the baby i,
    they changed/swapped/switched/replaced, changeling, something is/evil inside him/her, hacked my,
    in on it, instructions/messages/signs .. for me, is jesus/god/christ, poisoned my/the,
    is poisoned, save the world, second coming, holy spirit, end of the world is,
    sacrific* him/her/the, not/isnt human, already dead,
    i/ive/im/hes/shes/baby .. been/am/is chosen, im chosen, chosen one/by, is/hes/shes/im possessed,
    is/hes/shes the devil, is/hes/shes a demon, hidden/put cameras,
    tv/radio/telly .. me signs/instructions/orders,
    saying/says/thinks/believes .. baby is dead/fake/evil, says/thinks/believes shes god/mary/dead,
    baby/he/she speaks/talks to me in full, purif* me/him/her/us, be purified/cleansed/sacrificed,
    exorcis*, telepath*, what is real, in my head telling, not my own thoughts, if i am real,
    im not real, nothing is/feels real, taped over/up the vents/windows/cameras, morphing,
    cracked the code, changes/turns into something, midwife/visitor/doctor/husband is one of them,
    know whats real, convinced/believes/thinks/sure .. shes/im dead, were/are/theyre actors,
    a simulation, writing/scribbling on the walls all, a chip in, transmitter*, tracking device,
    broadcasting my, thoughts are being, baby/he/she speaks/talks to her in full,
    have/has/need to go to heaven, baby/he/she speaks/talks to me in a .. voice, leave this world`,
  de: `auserwählt*, messias, erlöser, gott .. gesagt/befohlen/spricht/auftrag,
    besondere kräfte/mission, baby/kind/er/sie .. vertauscht/ausgetauscht,
    nicht mein/ihr .. baby/kind, werde/wird/werden .. beobachtet/verfolgt/überwacht/abgehört,
    beobachten/verfolgen/überwachen mich/uns, verwanzt, verschwörung, gedanken lesen/steuern,
    klinik/krankenhaus getauscht, engel/engeln sprech*/spricht/reden, hören uns/mich ab,
    ist jesus/gott, chip eingepflanzt, geheimdienst, welt retten, ist vergiftet, heilige* geist,
    verflucht ist, weltuntergang steht, kein mensch ist, geheime/versteckte botschaften,
    ist der/vom/ein teufel/dämon, uns/mich .. vergiften, mutter gottes,
    sie/die mich .. beobachten/überwachen/abhören, fernseher/radio spricht/redet, was echt/real ist,
    telepath*, exorz*, gereinigt/erlöst/geopfert werden müssen, nicht meine gedanken,
    durch .. anderes ersetzt, eine göttin, fenster abgeklebt, sie uns hören,
    nichts ist .. echt/real, bin nicht echt/real, verwandelt sich in,
    sohn/tochter/baby/kind ist/sei nicht ihr/ihrer/ihre/ihres/meins/meiner/echt,
    stecken .. unter einer decke, ist besessen, vom teufel besessen, gehört/gehören zu denen,
    chip eingesetzt/implantiert, sind schauspieler, eine simulation, sender eingebaut/eingepflanzt,
    peilsender, gedanken werden, baby/er/sie spricht/redet mit .. männerstimme/erwachsenenstimme,
    diese welt verlassen`,
});

const confused = state({
  en: `confused, paranoid, acting/behaving .. strange*/bizarre*/odd*/weird*, different person,
    rambling`,
  de: `verwirrt, paranoid, wie ausgewechselt, desorientiert, verhält sich .. seltsam/komisch,
    wesensverändert`,
});

export const herPartnerSpeaks = words({
  en: 'wife, girlfriend, partner, she gave birth, shes given birth',
  de: 'frau, freundin, partnerin, sie hat .. entbunden',
});

const apparition = state({
  en: 'whisper*, voices, a voice, figure, figures, shadows, shadow, faces, insects, bugs, spiders',
  de: `flüstern, geflüster, stimmen, eine stimme, gestalt, gestalten, schatten, fratzen, insekten,
    käfer, spinnen`,
});

const unreal = words({
  en: `telling/tell/tells me to, arent/isnt/not there/real, nobody/one else, nobody/one is there,
    in the walls/corner/ceiling, keep hearing/seeing, cant see/hear them, im alone`,
  de: `befehl*, befiehlt, sagen/sagt mir .. soll, nicht da sind/ist, niemand/keiner sonst/da,
    in den wänden, höre/sehe ständig/dauernd/überall`,
});

const aboutSomething = words({
  en: 'confused about/by the/all, paranoid about germs/sids/hygiene',
  de: 'verwirrt wegen/über/von',
});

export const signs = [
  {
    sign: 'psychosis',
    help: 'ambulance',
    when: [
      unless(any(hallucinating, falseBelief), figureOfSpeech, 3),
      within(12, except(confused, aboutSomething), herPartnerSpeaks),
      near(apparition, unreal),
    ],
  },
];
