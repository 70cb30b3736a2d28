import { getBarcodeKey } from '@shelfround/domain';
import type { Product, ProductLookup } from '../src/services/lookup/product-lookup';
import { getPhotoUrl } from '../src/services/media/photos';
import type { PackageColor } from './demo/draw-photo';
import type { PackageShape } from './demo/package-shapes';

interface FakeProduct extends Omit<Product, 'photoUrl'> {
  barcode: string;
  /** The demo seed stores `photo` under this id. */
  mediaId: string;
  photo: [PackageShape, PackageColor];
}

/** The demo chain has no card for these barcodes. Every other barcode is unknown. */
export const FAKE_PRODUCTS: FakeProduct[] = [
  {
    barcode: '9521234500018',
    title: 'Goat milk 1 L',
    plu: '20101',
    mediaId: '00000000-0000-4000-8000-000000000101',
    photo: ['carton', 'teal'],
  },
  {
    barcode: '9521234500025',
    title: 'Apricot jam 340 g',
    plu: '20102',
    mediaId: '00000000-0000-4000-8000-000000000102',
    photo: ['jar', 'orange'],
  },
  {
    barcode: '9521234500032',
    title: 'Sweet chilli crisps 150 g',
    plu: null,
    mediaId: '00000000-0000-4000-8000-000000000103',
    photo: ['bag', 'coral'],
  },
];

export function createFakeProductLookup(): ProductLookup {
  return {
    async findProduct(barcode) {
      const key = getBarcodeKey(barcode);
      const product = FAKE_PRODUCTS.find((candidate) => getBarcodeKey(candidate.barcode) === key);
      if (!product) return null;
      return { title: product.title, plu: product.plu, photoUrl: getPhotoUrl(product.mediaId) };
    },
  };
}
