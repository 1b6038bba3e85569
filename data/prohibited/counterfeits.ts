import { NEGATIONS } from './context';
import type { ProhibitedRule } from './rule';

const COUNTERFEIT_WORDING = `
  counterfeit, knock off, knockoff, superclone, super clone, superfake, super fake, 1:1 replica,
  replica 1:1, 1:1 copy, 1:1 clone, 1:1 quality, aaa replica, replica aaa, mirror replica, mirror copy,
  pirated, replica watch, replica handbag, replica designer, designer replica, fake designer,
  fake passport, fake id, fake banknote, fake dollar, fake euro, fake currency, fake visa, fake diploma,
  fake brand, fake branded, fake luxury, replica luxury, fake watch, fake handbag, fake sneaker,
  replica sneaker, fake driver's license, forged passport, bootleg dvd, falsificado, falsificada,
  falsificación, billete falso, réplica primeira linha, gefälscht, gefälschte, gefälschter, fälschung,
  falschgeld, contrefaçon, contrefait, contrefaite, contraffatto, contraffatta, contraffatte, taroccato,
  taroccata, подделка, поддельный, スーパーコピー, 偽ブランド, ブランドコピー, コピー品, 海賊版, 高仿, 精仿, 假货, a货, fake money,
  fake perfume, fake jersey, replica shoe, replica bag, cloned credit card, cloned card, cracked software,
  película pirata, tênis réplica, copy watch`;

const IMITATION_WORDING = `
  fake, replica, rep, copy, clone, bootleg, lookalike, look alike, unauthorized, not authentic,
  not genuine, not original, non authentic, mirror quality, aaa quality, aaa grade, 1:1, dupe with logo,
  falso, falsa, copia, clon, primeira linha, replik, replikat, kopie, imitat, plagiat, nachgemachte, copie,
  imitazione, sahte, çakma, replika, imitasyon, taklit, реплика, копия, 偽物, コピー, レプリカ, 山寨, 仿品, phony,
  not real, ua, 7 a quality, triple a, pk batch, trucho`;

/** Wording that may describe a material rather than the brand: "faux patent leather". */
const MATERIAL_IMITATION_WORDING = 'faux, fausse, fausses, imitation, imitación, imitação';
const IMITATED_MATERIALS = 'fur, leather, suede, shearling, pearl, piel, couro, cuir, fourrure';

const BRANDS = `
  rolex, omega, cartier, patek, audemars, hublot, breitling, tag heuer, richard mille, panerai, submariner,
  g shock, vuitton, lv, gucci, chanel, hermès, birkin, prada, dior, fendi, balenciaga, burberry, versace,
  givenchy, goyard, celine, bottega, saint laurent, ysl, loewe, miu miu, valentino, armani, gabbana,
  louboutin, michael kors, tiffany, van cleef, bulgari, bvlgari, pandora, chrome hearts, moncler,
  canada goose, north face, stone island, supreme, lacoste, ralph lauren, lululemon, nike, adidas, jordan,
  yeezy, new balance, ugg, ray ban, rayban, oakley, airpod, iphone, apple watch, dyson, jbl, labubu,
  pokemon card, beats, sony, samsung, bose, crocs, converse, birkenstock, stanley cup, off white, bape,
  hugo boss, tommy hilfiger, calvin klein, tudor, tissot, seiko, montblanc, coach, tory burch, kate spade,
  marc jacobs, longchamp, mcqueen, tom ford, swarovski, iwc, longines, casio, puma, vans, timberland, levi,
  patagonia, apple pencil, ipad, designer bag, designer handbag, luxury brand, luxury watch, de marca,
  ролекс, гуччи, шанель, ロレックス, ヴィトン, ルイヴィトン, グッチ, シャネル, エルメス, ナイキ, 劳力士, 香奈儿, 爱马仕, 耐克, golden goose,
  fjällräven, arc teryx, carhartt, stussy, loro piana, gibson les paul, viagra, air max, air force 1, dunk,
  jimmy choo, manolo, ferragamo, chloé, jacquemus, mcm, mulberry, balmain, moschino, kenzo, amiri,
  palm angels, trapstar, corteiz, fear of god, dr martens, asics, reebok, chopard, vacheron,
  jaeger lecoultre, daytona, datejust, neverfull, maui jim, jo malone, creed`;

const OFFICIAL_DOCUMENTS = `
  passport, driving licence, driver's license, id card, residence permit, birth certificate,
  vaccination certificate, diploma, document, banknote, pasaporte, passaporte, documento, dni,
  licencia de conducir, driver's licence, driver license, driver licence, driving license, green card`;

/** Wording of a buyer who refuses imitations, and tools that detect them. */
const AUTHENTICITY_CONTEXT = `
  authentic, authenticity, genuine, original, official, licensed, receipt, invoice, refuse, refused,
  reject, rejected, not accepted, not wanted, no thanks, be returned, want the real, last time,
  are common, careful, check, make sure, verify, detector, detection, detecting, checker, tester, pen,
  auténtico, originales, originale, oficial, recibo, factura, detectores, echt, authentique, détecteur,
  orijinal, değil, olmasın, оригинал, 正規, 本物, 不可, お断り, 正品`;

const WARNING_PREFIXES = `
  ${NEGATIONS}, beware, anti, against, spot, many, lot of, full of, there are, watch out for,
  worried about, got a, received a, was sold, scammed, ask the`;

/** Goods that are legitimately sold as imitations, and other senses of "copy" and "clone". */
const LEGITIMATE_IMITATIONS = `
  eyelash, lash, nail, tan, plant, flower, margiela, jersey, football kit, home kit, away kit, home shirt,
  away shirt, ball, scale, diecast, lego, book, catalogue, magazine, paper, drive, backup, file, order,
  scan, printer, ssd, disk, dummy, warranty, manual, confirmation, link, photo, pestaña, cil, battery`;

export const COUNTERFEIT_RULES: ProhibitedRule[] = [
  {
    kind: 'counterfeit',
    terms: COUNTERFEIT_WORDING,
    exemptContext: AUTHENTICITY_CONTEXT,
    exemptPrefixes: WARNING_PREFIXES,
  },
  {
    kind: 'counterfeit',
    terms: IMITATION_WORDING,
    requiredContext: BRANDS,
    exemptContext: `${AUTHENTICITY_CONTEXT}, ${LEGITIMATE_IMITATIONS}`,
    exemptPrefixes: WARNING_PREFIXES,
  },
  {
    kind: 'counterfeit',
    terms: MATERIAL_IMITATION_WORDING,
    requiredContext: BRANDS,
    exemptContext: `${AUTHENTICITY_CONTEXT}, ${LEGITIMATE_IMITATIONS}, ${IMITATED_MATERIALS}`,
    exemptPrefixes: WARNING_PREFIXES,
  },
  {
    kind: 'counterfeit',
    terms: 'fake, forged, falso, falsa',
    requiredContext: OFFICIAL_DOCUMENTS,
    exemptContext: `${AUTHENTICITY_CONTEXT}, ${LEGITIMATE_IMITATIONS}, holder, cover, wallet`,
    exemptPrefixes: WARNING_PREFIXES,
  },
];
