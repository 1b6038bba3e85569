import type { PhraseList } from './rule';

/** Goods that depict or are named after something: a "Cocaine Bear" DVD, a plush kitten. */
export const DEPICTIONS: PhraseList = `
  book, novel, paperback, hardcover, manga, comic, guide, handbook, encyclopedia, history, documentary,
  movie, dvd, blu ray, vinyl, lp, cd, album, game, ps 4, ps 5, xbox, nintendo, wii, playstation, poster,
  print, painting, sticker, decal, calendar, postcard, shirt, tshirt, tee, hoodie, sweater, sock, slipper,
  pajama, costume, cosplay, mug, keychain, keyring, necklace, pendant, earring, brooch, charm, cufflink,
  magnet, ornament, statue, figure, figurine, funko, lego, playmobil, puzzle, toy, plush, plushie,
  stuffed, pillow, cushion, shaped, themed, pattern, motif, portrait, wall art, lamp, night light, decor,
  tattoo, enamel pin, fashion magazine, scented, style, ceramic, porcelain, origami, jellycat, schleich,
  squishmallow, inflatable, perfume, parfum, cologne, candle, lipstick, mascara, libro, juguete, peluche,
  camiseta, llavero, disfraz, figura, livro, brinquedo, pelúcia, chaveiro, buch, spielzeug, plüsch,
  plüschtier, kuscheltier, livre, jouet, giocattolo, maglietta, kitap, oyuncak, peluş, книга, игрушка,
  игрушечный, футболка, おもちゃ, 玩具, ぬいぐるみ, フィギュア, 写真集, 模型, 毛绒`;

/** Words that say nothing about what an item is: "2 used guns for sale" is only about "guns". */
export const NEUTRAL_WORDS: PhraseList = `
  a, an, the, some, one, two, three, pair, of, and, new, brand new, used, cheap, small, large, young, cute,
  good, baby, adult, male, female, pet, talking, albino, dwarf, pygmy, teacup, singing, fancy, bird, chick,
  big, mini, miniature, compact, giant, rare, exotic, tropical, healthy, friendly, strong, fresh, organic,
  medical, antique, vintage, black, white, red, blue, green, yellow, grey, gray, gold, golden, african,
  american, australian, british, english, french, german, indian, italian, japanese, russian, syrian, thai,
  colombian, box, bag of, best, premium, quality, pure, need, want, wanted, buy, i, please, g, gram, kg,
  oz, un, una, um, uma, une, ein, eine, vendo, busco, compro, usada, nueva, satılık, продам, куплю,
  arabian, hunting, bebé, enano, africano, cantor, macho, hembra, fêmea, asian, cub, juvenile, f 1,
  pareja de, casal de, de, amazónico, brown, verde, azul, blanco, branco, negro, preto, gris, ruso,
  francés, inglés, siberiano, hablador`;

/** Words that introduce an extra or a purpose. What follows them does not change what the item is. */
export const ADJUNCT_MARKERS: PhraseList = 'with, for, plus, including, includes, con, com, mit, avec';

export const HEAD_PHRASE_TERMINATORS: PhraseList = `${ADJUNCT_MARKERS}, from, that`;

/** Marks a term as absent or unwanted: "no fakes", "without codeine". */
export const NEGATIONS: PhraseList = `
  no, not, never, without, don't, dont, won't, isn't, nor, avoid, free of, sin, nada de, ni, não, sem, kein,
  keine, nicht, ohne, pas, sans, non, niente, senza, не, без, 不要, 拒绝`;

/** Fixed expressions whose words count neither as terms nor as context. */
export const IGNORED_PHRASES: PhraseList = `
  guns n roses, guns and roses, sex pistols, top gun, machine gun kelly, juliette has a gun, gun metal,
  pistol grip, pistol squat, pistol pete, rifle paper, rifle green, black rifle coffee, velvet revolver,
  lil uzi, ammo mig, ammo by mig, glue gun, massage gun, nail gun, heat gun, staple gun, spray gun,
  grease gun, caulking gun, tattoo gun, bullet journal, bullet camera, magic bullet, ride shotgun,
  thc free, zero thc, 0 thc, black opium, hash brown, cannabis sativa seed oil, diet coke, coke zero,
  live edge, live action, live view, xbox live, live trap, live catch, live culture, live plant, i live,
  we live, live in, physical copy, hard copy, signed copy, sealed copy, sales rep, no prescription,
  without prescription, sin receta, sem receita, no license, no licence, no questions, no serial, live at,
  live from, live album, hush puppies, ammo can, ammo pouch, fusil à aiguiser, looking for,
  looks authentic, looks genuine, looks original, like authentic, like genuine, like original,
  like the original, as original, as the original, igual al original, igual ao original, water resistant,
  white rabbit, white horse, red horse, black dog, fake leather, fake fur, fake suede, fake pearl,
  not real leather, not real fur, not genuine leather, guns germs`;
