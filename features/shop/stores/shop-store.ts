import { createFeed, type Feed } from '@/services/feed';
import { productSchema, type Product } from '../types';

export const productFeed: Feed<Product> = createFeed('products', productSchema);
