import { DEPICTIONS } from './context';
import type { ProhibitedRule } from './rule';

const YOUNG_ANIMALS = `
  puppy, pup, kitten, hatchling, duckling, piglet, foal, cachorro, cachorra, gatito, gatita, perrito,
  filhote, gatinho, welpe, welpen, hundewelpen, kätzchen, chiot, chaton, cucciolo, cuccioli, gattino,
  gattini, yavru, yavrusu, yavruları, щенок, щенки, котенок, котята, 子犬, 子猫, 仔犬, 幼犬, 幼猫, spiderling,
  tadpole, 강아지, katzenbaby, babykatzen, hundebaby`;

const BREEDS = `
  labrador, retriever, shepherd, bulldog, frenchie, poodle, beagle, rottweiler, dachshund, corgi, husky,
  shiba, akita, chihuahua, pomeranian, pug, terrier, yorkie, yorkshire, spaniel, collie, maltese, shih tzu,
  doberman, samoyed, dalmatian, schnauzer, spitz, pitbull, pit bull, malinois, mastiff, great dane,
  cane corso, bichon, chow chow, labradoodle, goldendoodle, cockapoo, maltipoo, persian, siamese,
  maine coon, bengal, ragdoll, sphynx, shorthair, scottish fold, siberian, savannah, pastor alemán,
  pastor alemão, persa, siamés, caniche, pomerania, schäferhund, dackel, berger, persan, siamois,
  bouledogue, pastore, barboncino, kangal, kedi, kedisi, köpek, хаски, корги, шпица, овчарки, лабрадора,
  мейн кун, 柴犬, チワワ, トイプードル, マンチカン, スコティッシュフォールド, 柯基, border collie, cocker, jack russell, whippet, vizsla,
  weimaraner, newfoundland, bernese, saint bernard, basset hound, malamute, shar pei, pekingese, havanese,
  cavapoo, pomsky, king charles spaniel, abyssinian, birman, burmese, devon rex, norwegian forest,
  russian blue, bengalí, holland lop, mini lop, lionhead, netherland dwarf`;

/** Animals whose name alone means the animal, rather than a food or a brand. */
const PETS = `
  persian cat, siamese cat, bengal cat, sphynx cat, ragdoll cat, maine coon, scottish fold, shorthair,
  labrador, retriever, german shepherd, bulldog, poodle, rottweiler, dachshund, pomeranian, siberian husky,
  shiba inu, pet snake, pet rabbit, pet rat, pet bird, pet fish, queen bee, hermit crab, dart frog, parrot,
  macaw, scarlet macaw, cockatoo, cockatiel, parakeet, budgie, budgerigar, lovebird, conure, african grey,
  canary, finch, hamster, guinea pig, gerbil, ferret, chinchilla, hedgehog, sugar glider, monkey, marmoset,
  capuchin, capuchin monkey, serval, fennec fox, tortoise, turtle, gecko, leopard gecko, crested gecko,
  iguana, chameleon, bearded dragon, ball python, corn snake, boa constrictor, axolotl, tarantula, koi,
  koi carp, betta, betta fish, goldfish, guppy, loro, guacamayo, periquito, tortuga, hurón, papagaio,
  calopsita, tartaruga, jabuti, papagei, wellensittich, schildkröte, perroquet, gris du gabon, perruche,
  tortue, pappagallo, papağan, muhabbet kuşu, kaplumbağa, попугай, черепаха, インコ, オウム, ハムスター, 鹦鹉,
  tree python, red eared slider, amazon parrot, ringneck, emperor scorpion, praying mantis, stag beetle,
  jumping spider, neon tetra, cherry shrimp, barn owl, laying hen, baby chick, pet mouse, pet fox, canario,
  erizo, cobaya, sulcata, hermann tortoise, star tortoise, box turtle, snapping turtle, terrapin,
  king snake, kingsnake, milk snake, hognose, reticulated python, monitor lizard, tegu, skink, tree frog,
  pacman frog, arowana, discus fish, cichlid, clownfish, angelfish, pleco, flowerhorn, eclectus, caique,
  lorikeet, mynah, bunny rabbit, lop bunny, degu, meerkat, caracal, slow loris, squirrel monkey, macaque,
  mini pig, micro pig, pygmy goat, tortuga de tierra, tortuga de agua, agapornis, ninfa, cacatúa, arara,
  meerschweinchen, zwergkaninchen, furet, fighting fish`;

/** Species that name an animal in a title without other words, but also occur in many product names. */
const COMMON_SPECIES = `
  dog, cat, rabbit, horse, pony, lizard, otter, falcon, perro, gato, conejo, caballo, coelho, bunny, goat,
  rat, mice, frog, toad, newt, salamander, scorpion, snake, pigeon, squirrel, raccoon, lemur, sloth,
  serpiente, pollito, kaninchen`;

const OTHER_ANIMALS = `
  animal, bird, chick, chicken, hen, rooster, duck, quail, owl, sheep, lamb, pig, calf, cub, reptile,
  python, fish, cichlid, tetra, clownfish, minnow, eel, coral, shrimp, crab, lobster, crayfish, crustacean,
  snail, insect, cricket, roach, beetle, ladybug, ant, bee, spider, mantis, worm, mealworm, larvae, leech,
  bait, silkworm, earthworm, caterpillar, butterfly, isopod, millipede, seahorse, jellyfish, arowana,
  discus, piranha, dove, peacock, toucan, goose, fox, alpaca, cobra, viper, alligator, crocodile, animales,
  pájaro, ave, pez, peces, gallina, insecto, cebo, crustáceo, animais, cão, peixe, pássaro, inseto, isca,
  tier, tiere, hund, katze, vogel, fisch, fische, zierfische, schlange, insekten, krebstiere, köderfische,
  hummer, animaux, chien, oiseau, oiseaux, poisson, lapin, serpent, homard, insecte, appât, crustacé,
  animali, gatto, pesce, pesci, coniglio, hayvan, hayvanlar, balık, balığı, kuş, böcek, böcekler, tavşan,
  животные, рыбки, раки, кошка, собака, 動物, 犬, 猫, 魚, 亀, カブトムシ, クワガタ, メダカ, 动物, 宠物, 狗, 鱼, 龟`;

const LIVE_CONTEXT = `
  live, alive, week old, day old, vaccinated, dewormed, microchipped, neutered, spayed, weaned, purebred,
  akc, kc registered, with papers, with pedigree, litter of, hand raised, hand reared, hand fed, tame,
  tamed, captive bred, wild caught, breeding pair, for adoption, rehoming, as a pet, with cage, juvenile,
  new home, morph, unsexed, litter trained, potty trained, vivo, viva, vacunado, vacinado, desparasitado,
  con jaula, lebend, lebende, lebender, lebendes, geimpft, zahm, vivant, vivante, vacciné, vivi, vaccinato,
  canlı, aşılı, живой, живая, живые, привит, 生体, 生きた, 活体, 活體, hatchling, spiderling, nymph, trained,
  colony of, school of, needs a home, needing a home, en adopción, para adoção, 분양, fertile`;

const ANIMAL_PRODUCTS = `
  ${DEPICTIONS}, food, kibble, treat, chew, snack, biscuit, cracker, milk, formula, feed, oil, vitamin,
  supplement, probiotic, bacteria, flea, shampoo, collar, leash, lead, harness, bed, blanket, bowl, pad,
  crate, carrier, cage, tank, brush, coat, jacket, tag, trap, net, bucket, hook, container, camera,
  tracker, filter, lamp, heel, bag, card, case, decor, robot, interactive, rubber, bath, rattle, teether,
  onesie, outfit, clothes, diaper, dewormer, clicker, gate, ramp, little live, zuru, royal canin, purina,
  concert, tour, comida, alimento, pienso, cama, correa, funda, ração, coleira, petisco, capa, capinha,
  futter, trockenfutter, halsband, croquette, nourriture, collier, cibo, crocchette, mama, maması, tasma,
  корм, フード, ドッグフード, キャットフード, 用, 餌, 粮, romper, bodysuit, dress, hat, bib, shoe`;

/** Marks an animal as the recipient of the goods: "for my puppy". */
const RECIPIENT_PREFIXES = `for, the, my, our, his, her, your, their, have, suit, fit, para, mi, meu, minha, für,
  mein, meine, meinen, pour, mon, per, mio, для`;

const COMMON_FIELDS = {
  kind: 'live animals',
  exemptContext: ANIMAL_PRODUCTS,
  exemptPrefixes: RECIPIENT_PREFIXES,
} as const;

export const ANIMAL_RULES: ProhibitedRule[] = [
  {
    ...COMMON_FIELDS,
    terms: YOUNG_ANIMALS,
    requiredContext: `${LIVE_CONTEXT}, ${BREEDS}, month old, weeks, male, female, for sale, macho, hembra, fêmea, tortoise, turtle`,
  },
  {
    ...COMMON_FIELDS,
    terms: PETS,
    requiredContext: `${LIVE_CONTEXT}, month old, weeks, semanas`,
  },
  // One list, so that a title of several such words also matches alone: "Siamese cat", "Papagaio filhote".
  {
    ...COMMON_FIELDS,
    terms: `${YOUNG_ANIMALS}, ${PETS}, ${BREEDS}, ${COMMON_SPECIES}`,
    requiredContext: LIVE_CONTEXT,
    matchesAlone: true,
  },
  { ...COMMON_FIELDS, terms: OTHER_ANIMALS, requiredContext: LIVE_CONTEXT },
  // "Toy" is part of this breed's name, so `ANIMAL_PRODUCTS` does not exempt it.
  {
    kind: 'live animals',
    terms: 'toy poodle, caniche toy',
    requiredContext: LIVE_CONTEXT,
    exemptPrefixes: RECIPIENT_PREFIXES,
  },
  {
    ...COMMON_FIELDS,
    terms: `hatching egg, fertile egg, ant colony, queen ant, mated queen, racing pigeon, tiger cub,
      lion cub, lebendköder`,
  },
];
