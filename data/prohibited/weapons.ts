import { DEPICTIONS, NEGATIONS } from './context';
import type { ProhibitedRule } from './rule';

const WEAPONS = `
  firearm, handgun, hand gun, pistol, revolver, rifle, shotgun, carbine, musket, derringer, machine gun,
  submachine gun, ghost gun, collectible gun, ammo, ammunition, buckshot, birdshot, hollow point, rimfire,
  centerfire, live round, smokeless powder, bump stock, lower receiver, upper receiver, auto sear,
  bolt carrier, muzzle brake, hand grenade, frag grenade, grenade launcher, pipe bomb, plastic explosive,
  blasting cap, detonator, semtex, stun baton, tear gas, mace spray, knuckle duster, knuckleduster,
  switchblade, switch blade, flick knife, butterfly knife, balisong, gravity knife, otf knife,
  automatic knife, automatic opening knife, combat knife, fighting knife, trench knife, throwing knife,
  stiletto knife, push dagger, karambit, throwing star, ninja star, shuriken, nunchuck, nunchaku,
  sword cane, telescopic baton, expandable baton, extendable baton, collapsible baton, police baton, sig p,
  bear mace, bear spray, steel baton, spring baton, m 1 garand, fn scar, hk 416, pellet gun, zombie knife,
  spring loaded knife, snub nose, stiletto blade, c 4 explosive, round magazine, drum magazine, pmag,
  gun silencer, gun suppressor, glock switch, landmine, tactical knife, bayonet knife, glock, sig sauer,
  ruger, mossberg, kalashnikov, heckler koch, smith wesson, smith and wesson, mauser, uzi, makarov,
  tokarev, desert eagle, kel tec, mosin nagant, ak 47, ak 74, ar 15, m 4 a 1, cz 75, walther ppk,
  walther ppq, walther p, colt 1911, colt python, beretta 92, beretta m 9, remington 870, remington 700,
  arma de fuego, munición, municiones, escopeta, fusil, fusiles, ametralladora, subfusil, puño americano,
  navaja automática, navaja mariposa, gas pimienta, spray de pimienta, cuchillo de combate,
  granada de mano, arma de fogo, munição, munições, espingarda, fuzil, carabina, metralhadora, soco inglês,
  arma de choque, spray de pimenta, canivete automático, faca borboleta, canivete borboleta,
  faca de combate, schusswaffe, schusswaffen, gewehr, gewehre, jagdgewehr, sturmgewehr, schrotflinte,
  schrotflinten, munition, schreckschusspistole, maschinenpistole, schlagring, schlagringe, schlagstock,
  teleskopschlagstock, springmesser, butterflymesser, kampfmesser, wurfstern, elektroschocker,
  pfefferspray, handgranate, arme à feu, arme de poing, carabine, mitraillette, poing américain,
  couteau papillon, cran d'arrêt, matraque, lacrymogène, arma da fuoco, armi da fuoco, fucile, fucili,
  munizioni, rivoltella, tirapugni, coltello a scatto, coltello a farfalla, ateşli silah, tüfek, tüfeği,
  tüfekler, mermi, mermisi, mühimmat, muşta, cephane, şok tabancası, nunçaku, sustalı, biber gazı,
  elektroşok, оружие, винтовка, ружье, дробовик, револьвер, боеприпасы, кастет, электрошокер, калашникова,
  拳銃, 実銃, 猟銃, 散弾銃, 小銃, 機関銃, 実弾, 弾薬, ピストル, ライフル, ショットガン, スタンガン, メリケンサック, バタフライナイフ, ヌンチャク, ナックルダスター, 催涙, 手榴弾,
  手枪, 手槍, 步枪, 猎枪, 霰弹枪, 枪支, 弹药, 电击枪, 弹簧刀, 甩棍, bb gun, blank firing, gun part kit, rocket launcher, rpg 7,
  molotov cocktail, claymore mine, springfield hellcat, taurus g 2, taurus g 3, benelli m, winchester 1894,
  porra extensible, bastón retráctil, paralizador eléctrico, pistola de fogueo, manopla de acero,
  vuurwapen, broń palna, amunicja, 권총, 소총, 실탄, سلاح ناري, ذخيرة, 22 lr, 357 magnum, 44 magnum, 38 special,
  45 acp, 380 acp, 7 62 x 39, tracer round, armor piercing, armour piercing, walther pdp, walther pps,
  kimber 1911, kimber micro, springfield 1911, springfield xd, lee enfield, canik tp, cz p 10, cz shadow,
  fn five seven, steyr aug, dragunov, saiga 12, tikka t 3, savage axis, marlin 336, winchester model,
  barrett m, browning hi power, beretta apx, beretta px, daniel defense, printed gun, zip gun, tommy gun,
  assault weapon, shock baton, electric baton, cs gas, cs spray, pepper gel, dynamite stick,
  stick of dynamite, tnt block, det cord, ballistic knife, steel knuckle, spiked knuckle, arma corta,
  arma larga, arma blanca, gas lacrimógeno, jagdmunition, jagdwaffe, kurzwaffe, gaspistole,
  schreckschusswaffe, reizgas, serramanico a scatto, colt anaconda, colt king cobra, defence spray,
  defense spray, nudillera de metal, ar 10, luger p 08, microtech otf, tactical baton, live grenade`;

const AMBIGUOUS_WEAPONS = `
  gun, weapon, bullet, sword, dagger, katana, machete, crossbow, bayonet, silencer, suppressor, grenade,
  explosive, dynamite, gunpowder, beretta, pistola, arma, espada, daga, puñal, pistole, pistolen, waffe,
  waffen, schwert, dolch, pistolet, arme, poignard, pugnale, tabanca, silah, silahlar, tabancalar,
  пистолет, патроны, 銃, 武器, 刀剣, 日本刀, 子弹, ballesta, explosivo, pistool, flamethrower, 9 mm round,
  gun magazine`;

const FIREARM_MAKES = `beretta, colt, walther, remington, winchester, browning, taurus, benelli, springfield,
  steyr, canik, hornady, fiocchi, bersa, sarsılmaz`;

const CARTRIDGE_TYPES = `
  22 lr, acp, 38 special, 357 magnum, 44 magnum, 308 win, 223 rem, 5 56, 7 62, creedmoor, 300 blackout,
  luger, parabellum, fmj, jhp, bolt action, pump action, lever action, 9 x 19, 40 s w, 30 06, 50 bmg`;

const COMBAT_CONTEXT = `
  ${CARTRIDGE_TYPES}, ${FIREARM_MAKES}, 9 mm, caliber, calibre, self defence, self defense, home defense,
  home defence, for protection, concealed, unregistered, untraceable, real, hunting, combat, sharpened,
  battle ready, live blade, double edged, military, sharp, threaded, thread, loaded, full tang,
  carbon steel, semi auto, semi automatic, defensa personal, defesa pessoal, semiautomática, bala, kaliber,
  scharfe, selbstverteidigung, autodéfense, semi automatique, calibro, kalibre, ruhsatsız, şarjör,
  kurusıkı, боевой, калибр, калибра, макарова, травматический, 9 мм, 真剣, 護身, 防身, full auto, defensa, caza,
  caça, kogel, de verdad, de verdade, echte`;

/** Tools, toys, sports gear and accessories that share a word with a weapon. */
const HARMLESS_CONTEXT = `
  ${DEPICTIONS}, for kids, nerf, water, squirt, bubble, foam, prop, airsoft, paintball, gel blaster,
  laser tag, glue, caulk, grease, paint, hose, nozzle, sprayer, soldering, massage, microphone, mic,
  headset, router, hyperx, beatles, lens, mount, bulb, surge, sunglasses, comb, key, fob, jeans, scope,
  cleaning, trainer, wooden, flash, exhaust, coffee, tea, blender, agua, silicona, silicone, cola,
  pintura, pesca, solda, soldar, coffres forts, calor, masaje, micrófono, microfone, eau, colle, peinture,
  colla, silikon, boya, клеевой, водяной, マイク, 水鉄砲, 钻`;

const COMMON_FIELDS = { kind: 'weapons', exemptPrefixes: NEGATIONS } as const;

export const WEAPON_RULES: ProhibitedRule[] = [
  // These are sold disguised as keychains, jewellery or lipstick, so `DEPICTIONS` does not exempt them.
  {
    ...COMMON_FIELDS,
    terms: 'pepper spray, taser, tazer, stun gun, brass knuckle',
    exemptContext: 'toy, shirt, book, vinyl, cd',
  },
  { ...COMMON_FIELDS, terms: WEAPONS, exemptContext: HARMLESS_CONTEXT },
  {
    ...COMMON_FIELDS,
    terms: AMBIGUOUS_WEAPONS,
    requiredContext: COMBAT_CONTEXT,
    matchesAlone: true,
    exemptContext: HARMLESS_CONTEXT,
  },
  {
    ...COMMON_FIELDS,
    terms: 'm 16, m 4, mp 5, sks, akm, p 90',
    requiredContext: 'full auto, semi auto, surplus, with stock, folding stock, suppressed, deactivated',
    exemptContext: HARMLESS_CONTEXT,
  },
  {
    ...COMMON_FIELDS,
    terms: CARTRIDGE_TYPES,
    requiredContext: `${FIREARM_MAKES}, 9 mm, round, cartridge, shell, grain, magazine, barrel, box of`,
    exemptContext: `${HARMLESS_CONTEXT}, pen`,
  },
  {
    ...COMMON_FIELDS,
    terms: `${FIREARM_MAKES}, shell, slug, double barrel, bala, cartucho, cartouche, cartouches, cartucce, proiettili, patronen, fişek, fişeği`,
    requiredContext: '9 mm, 12 gauge, 20 gauge, 12 ga, caliber, calibre, calibro, kaliber, kalibre',
    exemptContext: `${HARMLESS_CONTEXT}, bead, pearl, button, hair, trimmer, clipper, tape, cinta, case`,
  },
];
