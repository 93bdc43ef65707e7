export default {
  id: 'talking',
  title: 'Smiling, babbling and first words',
  stage: 'baby',
  ageFromDays: 21,
  ageToDays: 730,
  premium: true,
  keywords: [
    'talk',
    'talking',
    'speech',
    'language',
    'speak',
    'first word',
    'first words',
    'not talking yet',
    'late talker',
    'speech delay',
    'how many words',
    'vocabulary',
    'sentences',
    'two words together',
    'babble',
    'babbling',
    'cooing',
    'gurgling',
    'squealing',
    'making sounds',
    'mama',
    'dada',
    'smile',
    'first smile',
    'social smile',
    'not smiling',
    'laugh',
    'giggle',
    'eye contact',
    'respond to name',
    'ignores name',
    'pointing',
    'waving',
    'clapping',
    'gestures',
    'baby signing',
    "understands but doesn't speak",
    'bilingual',
    'two languages',
    'multilingual',
    'mother tongue',
    'mixing languages',
    'pronunciation',
    'speech therapist',
    'autism signs',
    'words',
    'say',
    'says nothing',
    'only grunts',
    'chatting',
    'jabbering',
    'gibberish',
    'noises',
    'sounds',
    'raspberries',
    'baba',
    'consonants',
    'copy sounds',
    'understands',
    'turn when called',
    'grin',
    'real smile',
    'chuckle',
    'English and German',
    'Spanish',
    'French',
    'Polish',
    'wave bye',
    'putting two together',
    'join words',
    'only has five words',
    'points and grunts',
    'own language',
    'no proper words',
    'does it count as a word',
    'animal noises',
    'ba ba',
    'goo',
    'very quiet',
    'cousin says more',
    'chatterbox',
    'bring on his speech',
    'only we understand',
    'real smile or wind',
    'smile back',
    'look round when I call',
    'each speak our own',
    'shrieks',
  ],
  body: `## In short

Babies usually smile back at around 6 to 8 weeks, babble from about 6 months and say a first word near their first birthday. By 2 years many use around 50 words and are joining two together. Everyday back-and-forth chat with you is what teaches them.

## What is normal

- In the first half year, babies watch faces, startle at loud noises, and begin to smile, coo and laugh in reply to you.
- Between 6 and 12 months, babble turns into strings such as "bababa" and "dada". Your baby learns to look round at their name, and starts to wave and point.
- By 18 months a toddler may say anything from a handful of words to about 20, often clear only to the family.
- Understanding runs well ahead of speaking, so a toddler can follow simple requests and knows many more words than they say.
- Growing up with two or more languages does not cause speech problems, and mixing them is normal. Count your child's words across all their languages.

## What helps

- Get face to face, copy your baby's sounds and expressions, then pause so that they can take a turn.
- Name whatever your child is looking at or pointing to, in short, simple phrases, and talk through daily jobs such as dressing.
- Build on your toddler's words by adding one: "car" becomes "red car". If a word comes out wrong, say it back correctly without asking them to repeat it.
- Share picture books, action songs and gestures every day, with the television off and the dummy out.
- In a bilingual family, each adult can speak the language that comes most naturally. A strong home language makes the next one easier to learn.

## When to ask for help

**Phone your paediatrician now** if your child stops using words, babble or gestures that they had before.

**Mention it soon** if your baby does not react to loud sounds, is not smiling or meeting your eyes by 2 to 3 months, makes no sounds by 6 months or no strings of babble by 9, or does not point or respond to their name at about a year. Ask too if there are no words by 18 months or no two-word phrases at 2 years, and request a hearing test.`,
  sources: [
    {
      title: "Barnardo's: Speech, language and communication stages",
      url: 'https://families.barnardos.org.uk/speech-language-communication-stages',
    },
    {
      title: 'Torbay Family Hub: Speech and language by 12 months',
      url: 'https://torbayfamilyhub.org.uk/topic/by-12-months',
    },
    {
      title: 'Nottinghamshire Healthcare NHS: Bilingualism',
      url: 'https://www.nottinghamshirehealthcare.nhs.uk/cslt-bilingualism',
    },
  ],
};
