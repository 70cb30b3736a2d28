export interface Product {
  title: string;
  plu: string | null;
  photoUrl: string | null;
}

/** A source of product data that prefills a new card. It never returns a chain's own cards. */
export interface ProductLookup {
  findProduct(barcode: string): Promise<Product | null>;
}
