import { DATA_ARTICLE } from '@/components/account/help/dataArticle';
import { ESCROW_ARTICLE } from '@/components/account/help/escrowArticle';
import { PROHIBITED_GOODS_ARTICLE } from '@/components/account/help/prohibitedGoodsArticle';
import { SAFETY_ARTICLE } from '@/components/account/help/safetyArticle';

export const HELP_ARTICLES = [ESCROW_ARTICLE, PROHIBITED_GOODS_ARTICLE, SAFETY_ARTICLE, DATA_ARTICLE];
