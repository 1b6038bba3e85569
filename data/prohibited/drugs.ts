import { DEPICTIONS, NEGATIONS } from './context';
import type { ProhibitedRule } from './rule';

const NARCOTICS = `
  cocaine, heroin, methamphetamine, crystal meth, amphetamine, mdma, ketamine, mephedrone, mescaline,
  peyote, ayahuasca, ibogaine, psilocybin, psilocybe, cubensis, magic mushroom, magic truffle,
  psychedelic mushroom, hallucinogenic, salvia divinorum, acid tab, acid blotter, 3 mmc, 4 mmc, captagon,
  khat, coca leaf, coca leaves, cannabis, marijuana, hashish, thc, thca, space cake, pot brownie, og kush,
  narcotic, rolled joint, weed seed, crack rock, speed paste, amyl nitrite, poppers rush, rush poppers,
  golden teacher, angel dust, hhc, synthetic cannabinoid, cocaína, marihuana, mariguana, hachís,
  metanfetamina, anfetamina, ketamina, alucinógeno, alucinógena, hongos mágicos, hoja de coca, maconha,
  haxixe, cogumelos mágicos, kokain, haschisch, amphetamin, ketamin, zauberpilze, cannabisblüten, haschich,
  beuh, hallucinogène, eroina, allucinogeni, eroin, uyuşturucu, metamfetamin, кокаин, героин, марихуана,
  гашиш, амфетамин, метамфетамин, мефедрон, экстази, наркотики, 大麻, 覚醒剤, 覚せい剤, 麻薬, コカイン, ヘロイン, マリファナ,
  マジックマッシュルーム, 可卡因, 海洛因, 冰毒, 摇头丸, 鸦片, illegal drug, party drug, recreational drug, party pill, hash oil,
  opium poppy, amnesia haze, sour diesel, spliff, mdpv, kratom, marihuanna, marijuanna, tusi rosa,
  cogollos de maría, nederwiet, 대마초, 코카인, 필로폰, حشيش, كوكايين, مخدرات, kief, magic shroom, special k powder,
  live rosin, butane hash, psychedelic truffle, crack pipe`;

const CONTROLLED_MEDICINES = `
  fentanyl, oxycodone, oxycontin, percocet, hydrocodone, vicodin, hydromorphone, dilaudid, morphine,
  methadone, buprenorphine, suboxone, codeine, tramadol, tapentadol, xanax, alprazolam, valium, diazepam,
  clonazepam, klonopin, rivotril, lorazepam, ativan, rohypnol, benzodiazepine, zolpidem, ambien, zopiclone,
  pregabalin, adderall, ritalin, vyvanse, methylphenidate, modafinil, phentermine, pentobarbital, nembutal,
  quaalude, anabolic steroid, trenbolone, dianabol, anavar, nandrolone, stanozolol, testosterone enanthate,
  fentanilo, oxicodona, morfina, metadona, codeína, ritalina, oxycodon, tilidin, morphin, codein, трамадол,
  フェンタニル, 芬太尼, opioid, opiate, barbiturate`;

/** Drug names that are also ordinary words, product names or abbreviations. */
const AMBIGUOUS_DRUGS = `
  weed, hash, kush, ghb, gbl, xtc, ecstasy, opium, shroom, delta 8, delta 9, éxtasis, heroína, opio, esrar,
  ekstazi, pcp, psychedelic, wiet, porro, cogollo, droga, sativa flower, indica flower`;

const DOSE_CONTEXT = `
  g, gram, mg, ug, mcg, ounce, eighth, pill, tab, tablet, blotter, microdose, crystal, bud, edible, gummy,
  brownie, cookie, chocolate, joint, pre roll, preroll, vape, cart, cartridge, capsule, dose, liquid,
  flower, strain, indica, sativa, dispensary, coffeeshop, amsterdam, moroccan, afghan, raw, dried, resin,
  to smoke, gramo, grama, gramm, pastilla, comprimido, pillen, tabletten, hap, skunk, haze, smoking,
  líquido, 1 oz`;

const HARMLESS_CONTEXT = `
  ${DEPICTIONS}, test, testing, detection, shampoo, soap, lotion, prueba, teste, testi, testleri, 検査`;

const COMMON_FIELDS = { kind: 'drugs', exemptPrefixes: NEGATIONS } as const;

export const DRUG_RULES: ProhibitedRule[] = [
  { ...COMMON_FIELDS, terms: `${NARCOTICS}, ${CONTROLLED_MEDICINES}`, exemptContext: HARMLESS_CONTEXT },
  {
    ...COMMON_FIELDS,
    terms: AMBIGUOUS_DRUGS,
    requiredContext: DOSE_CONTEXT,
    matchesAlone: true,
    exemptContext: `${HARMLESS_CONTEXT}, killer, control, barrier, puller, trimmer, eater, feed, garden, lawn,
      dill, sea, goat, beef, potato, ysl, laurent, toilette, incense`,
  },
  {
    ...COMMON_FIELDS,
    terms: 'lsd, dmt, meth, ganja',
    exemptContext: `${HARMLESS_CONTEXT}, battery, nimh, differential, diff, gear oil, sharpener, sharpening,
      diamond, whetstone, shoe, gb`,
  },
  {
    ...COMMON_FIELDS,
    terms: 'coke, crack, molly, skunk, haze, indica, sativa, tusi, yaba, 2 c b, oxy, benzo, edible',
    requiredContext: `uncut, 8 ball, 1 g, 2 g, 3 g, 5 g, gram, eighth, pill, capsule, strain, pre roll, pre rolled,
      preroll, dispensary, coffeeshop, bud`,
    exemptContext: `${HARMLESS_CONTEXT}, avena, nigella, oryza, azadirachta, gold, glitter, rose, tea, saffron`,
  },
  {
    ...COMMON_FIELDS,
    terms: 'strain, moon rock, shatter, skunk',
    requiredContext: 'indica, sativa, 1 g, 3 5 g, 7 g, 10 g, 14 g, 28 g, eighth, dab',
    exemptContext: `${HARMLESS_CONTEXT}, yeast, probiotic, culture, kefir, tea`,
  },
  {
    ...COMMON_FIELDS,
    terms: 'steroid, esteroide, anabolizante',
    requiredContext: 'bodybuilding, injectable, cycle, bulking, anabólico',
    matchesAlone: true,
    exemptContext: HARMLESS_CONTEXT,
  },
];
