export default {
  id: 'play-screens',
  title: 'Play, senses and screens',
  stage: 'baby',
  ageFromDays: 0,
  ageToDays: 730,
  premium: true,
  keywords: [
    'play',
    'playing',
    'how to play',
    'activities',
    'games',
    'entertain',
    'keep busy',
    'bored',
    'stimulation',
    'enough stimulation',
    'toys',
    'best toys',
    'rattle',
    'play gym',
    'sensory',
    'messy play',
    'black and white cards',
    'high contrast',
    'books',
    'reading',
    'music',
    'peekaboo',
    'stacking',
    'pretend play',
    'plays alone',
    'independent play',
    'baby classes',
    'everything in mouth',
    'mouthing',
    'screen time',
    'tv',
    'television',
    'cartoons',
    'youtube',
    'tablet',
    'ipad',
    'phone',
    'cocomelon',
    'ms rachel',
    'video call',
    'facetime',
    'eyesight',
    'vision',
    'how far can baby see',
    'see colours',
    'cross-eyed',
    'squint',
    'screen',
    'watch',
    'videos',
    'Bluey',
    'Peppa',
    'dancing fruit',
    'in the background',
    'what to do all day',
    'do with her when awake',
    'occupy',
    'amuse',
    'sing',
    'songs',
    'blocks',
    'crayons',
    'mirror',
    'Montessori',
    'attention span',
    'focus',
    'see my face',
    'can he hear',
    'too many toys',
    'baby groups',
    'keep him busy',
    'things to do',
    'rainy day',
    'indoors',
    'run out of ideas',
    'fill the day',
    'all the time he is awake',
    'am I doing enough',
    'is she bored',
    'so I can cook',
    'ten minutes of TV',
    'stares at the TV',
    'calls with grandparents',
    'chews the books',
    "won't sit for a story",
    'ignores toys',
    'cardboard box',
    'play by himself',
    'what can she see',
    'flashcards',
    'tablet in a restaurant',
  ],
  body: `## In short

Your face, your voice and a few safe everyday things are all the entertainment that a baby needs. Short spells of play through the day are plenty. The World Health Organization advises no screen time before 2 years, because small children learn from moving and from people.

## What is normal

- A newborn sees best at 20 to 30 cm, about the distance to your face during a feed, and likes strong contrasts. By 2 months most babies follow a moving object, and colour and detail sharpen over the first half year.
- A young baby's eyes may cross for a moment now and then, but should work together by 3 months.
- From around 3 to 6 months, babies reach for things and explore them by putting them in the mouth.
- Turning away, fussing or crying during play means that your baby has had enough for now. They do not need stimulating all day.

## What helps

- Play ideas for the first 3 months: sing, pull faces, show black-and-white pictures, carry your baby round the room and let them kick on a mat.
- From 3 to 6 months, offer rattles, cloth books, a baby mirror and things with different textures to grab and chew.
- From 6 to 12 months, try peekaboo, hiding a toy under a cloth, stacking cups or a basket of safe household objects such as a wooden spoon.
- Toddlers need about three hours of active play spread over the day, outdoors when possible, and enjoy picture books and pretending to cook or feed a teddy.
- Put out a few toys at a time and stay nearby while your child explores alone. Check for small or loose parts, long cords and battery covers that open.
- To cut down on screens, switch off background television and keep meals and the hour before bed free of them. If you do use one, keep it brief and join in, as on a video call with grandparents.

## When to ask for help

**Get emergency help** if your child may have swallowed a battery or magnet from a toy. **Phone a doctor now** if a pupil looks white, in real life or in photos.

**Mention it soon** to your paediatrician if your baby does not follow your face by about 3 months, has an eye that turns constantly or after 3 months, does not turn towards sounds, or shows little interest in people or toys.`,
  sources: [
    {
      title: 'Northumberland Family Hubs: Play',
      url: 'https://www.familyhubsnorthumberland.co.uk/education/play',
    },
    {
      title: 'Healthier Together (NHS): Vision',
      url: 'https://www.what0-18.nhs.uk/parentscarers/your-childs-development/vision',
    },
    {
      title: "HSE: Your child's eye health",
      url: 'https://www2.hse.ie/babies-children/checks-milestones/physical-development/eye-health',
    },
    {
      title: 'Healthy Cornwall: The WHO guidelines on play and screens for under-fives',
      url: 'https://www.healthycornwall.org.uk/news/items/healthy-children-sit-less-play-more',
    },
  ],
};
