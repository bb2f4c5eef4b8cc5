export const ENGLISH_TEXT = {
  tags: {
    baking: 'Baking',
    bento: 'Bento',
    birthday: 'Birthday',
    breakfast: 'Breakfast',
    guests: 'Guests',
    kids: 'Kids loved it',
    makeAhead: 'Make ahead',
    noodles: 'Noodles',
    spicy: 'Spicy',
    weekend: 'Weekend',
    weeknight: 'Weeknight',
  },
  dishes: {
    curry: {
      name: 'Chicken curry',
      notes: [
        'Followed the box. A bit thin, and the potatoes fell apart.\nNext time: 100 ml less water.',
        'Browned the chicken first, which helped. The hot roux was too much for Hana.\nNext time: half mild, half medium.',
        'Half mild, half medium. Potatoes in for the last 15 minutes only. Even better the next day.\nNext time: give the onions longer.',
        '500 g chicken thigh, 1 carrot, 3 potatoes. Two onions, browned for 25 minutes. Grated half an apple in. Everyone had seconds.\nNext time: less salt.',
      ],
    },
    gyoza: {
      name: 'Pork gyoza',
      notes: [
        'The filling was watery and half of them stuck to the pan.\nNext time: salt the cabbage and squeeze it dry.',
        '300 g pork, a quarter cabbage (squeezed!), garlic chives, ginger, sesame oil. Much juicier. Froze 20.',
        'Steamed for 5 minutes, then lid off and a spoon of sesame oil. Crisp at last. Leo folded twelve by himself.\nNext time: more ginger.',
      ],
    },
    tart: {
      name: 'Strawberry tart',
      notes: [
        'For Hana’s 7th birthday party. Lovely custard, but the base was soft by the evening.\nNext time: fill it just before serving.',
        'Hana asked for the same one again. Blind baked for 20 minutes at 180°C and brushed with white chocolate, so it stayed crisp. Takes two packs of strawberries.',
      ],
    },
    ramen: {
      name: 'Shoyu ramen',
      notes: [
        'Chicken wings, leek and ginger for 2 hours. It boiled and went cloudy. Eggs overdone at 8 minutes.\nNext time: barely a simmer.',
        'Clear broth this time. Eggs for 6½ minutes, then overnight in soy sauce and mirin. Not a drop left.\nNext time: warm the bowls.',
      ],
    },
    salmon: {
      name: 'Teriyaki salmon',
      notes: [
        '2 tbsp each of soy sauce, mirin and sake, 1 tsp sugar. The glaze burned.\nNext time: turn the heat down before it goes in.',
        'Made in a hurry for the lunch boxes. Forgot to take a photo.',
        'Dusted with flour so the glaze clings. 4 minutes skin side down, 2 on the other. Leo even ate the broccoli.',
      ],
    },
    pizza: {
      name: 'Pizza margherita',
      notes: [
        'Pale crust and a puddle in the middle.\nNext time: drain the mozzarella, and use half the sauce.',
        'Drained the mozzarella for an hour and preheated the tray. 8 minutes at 250°C.\nNext time: start the dough the day before.',
        '300 g bread flour, 200 ml water, 6 g salt, 1 g yeast, overnight in the fridge. Basil after baking. Grandpa asked where we ordered it.',
      ],
    },
    mapoTofu: {
      name: 'Mapo tofu',
      notes: [
        'Good flavor, but the tofu crumbled.\nNext time: blanch it first and stop stirring.',
        'Blanched the tofu in salted water and it held. Fried 1 tbsp chili bean paste until the oil turned red. Took the kids’ share out before the Sichuan pepper.',
      ],
    },
    pancakes: {
      name: 'Berry pancakes',
      notes: [
        'Flat and a little chewy. Probably overmixed.\nNext time: leave the lumps.',
        '200 g flour, 2 eggs, 150 ml milk, 3 tbsp yogurt. Much fluffier. The first one always burns.',
        'Cooled the pan on a wet towel between pancakes, and every one came out golden. Gone in five minutes.\nNext time: double it.',
      ],
    },
    omurice: {
      name: 'Omurice',
      notes: [
        'The omelet tore, so I hid it under the ketchup. Rice was sticky.\nNext time: cook the ketchup down before the rice goes in.',
        '3 eggs and a spoon of milk each, plenty of butter, off the heat while still soft. Leo wants it for his birthday.',
      ],
    },
    karaage: {
      name: 'Chicken karaage',
      notes: [
        'Soy sauce, sake, garlic and ginger for 30 minutes. Tasty, but soft by lunchtime.\nNext time: fry twice.',
        'Potato starch only. 3 minutes at 160°C, rest, then 1 minute at 190°C. Still crunchy when cold. 600 g was not enough.',
      ],
    },
    spaghetti: {
      name: 'Spaghetti and meatballs',
      notes: [
        'The meatballs were dry and the sauce a little sharp.\nNext time: soak the breadcrumbs in milk.',
        'Half beef, half pork, breadcrumbs soaked in milk. A grated carrot sweetened the sauce and nobody noticed. Froze half.',
      ],
    },
    nikujaga: {
      name: 'Nikujaga',
      notes: [
        'Beef, potatoes, carrot, onion. The flavor didn’t reach the middle of the potatoes.\nNext time: ask Mom.',
        'Mom’s way: sugar first, soy sauce later, then let it cool completely and reheat. Tastes like home.',
      ],
    },
  },
}
