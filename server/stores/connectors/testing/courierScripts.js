const TITLE = 'Sunvita D3 Tablet';

const inr = (amount) => ({ amount, currency: 'INR' });

/** A page whose structured data and visible text both hold prices that must not be used. */
const nextPage = (data) =>
  `<!doctype html><script type="application/ld+json">{"offers":{"price":"99"}}</script>` +
  `<p>You may also like: Shaker, ₹299</p>` +
  `<script id="__NEXT_DATA__" type="application/json">${JSON.stringify(data)}</script>`;

export const amazonOffer = (rupees, more) => ({
  price: { money: inr(rupees), savingBasis: { money: inr(150), savingBasisType: 'LIST_PRICE' } },
  availability: { type: 'IN_STOCK' },
  condition: { value: 'New' },
  isBuyBoxWinner: true,
  ...more,
});

export const amazonItem = (asin, listings = [amazonOffer(120)]) => ({
  asin,
  detailPageURL: `https://www.amazon.in/dp/${asin}?tag=shop-21&linkCode=osi&keywords=a%20b`,
  itemInfo: {
    title: { displayValue: TITLE },
    byLineInfo: { brand: { displayValue: 'Sunvita' } },
    productInfo: { size: { displayValue: '60 Count' } },
    externalIds: { eans: { displayValues: ['123'] }, upcs: { displayValues: ['036000291452'] } },
  },
  offersV2: { listings },
});

export const amazon = () => ({
  routes: { token: /token /, search: /searchItems/, lookup: /getItems/ },
  replies: {
    token: { access_token: 'token-1', expires_in: 3600 },
    search: { searchResult: { totalResultCount: 1, items: [amazonItem('B000000001')] } },
    lookup: { itemsResult: { items: [amazonItem('B000000001')] } },
  },
});

const flipkartProduct = () => ({
  productBaseInfoV1: {
    productId: 'VSL1',
    title: TITLE,
    productBrand: 'Sunvita',
    maximumRetailPrice: inr(150),
    flipkartSellingPrice: inr(120),
    flipkartSpecialPrice: inr(99),
    inStock: true,
    productUrl: 'http://dl.flipkart.com/dl/sunvita/p/itm1?pid=VSL1&affid=shop',
    attributes: { size: '60', sizeUnit: 'Tablets' },
  },
  productShippingInfoV1: { shippingCharges: inr(40), estimatedDeliveryTime: '2 days' },
});

export const flipkart = () => ({
  routes: { search: /search\.json/, lookup: /product\.json/ },
  replies: { search: { products: [flipkartProduct()] }, lookup: flipkartProduct() },
});

export const tata1mg = () => ({
  routes: { pin: /\/pincode\//, city: /city-serviceable/, search: /search\/all/, eta: /\/eta / },
  replies: {
    pin: { data: { city: 'Bangalore' } },
    city: { data: { serviceable: true, pharma_available: true } },
    search: {
      data: {
        search_results: [
          {
            type: 'otc',
            id: 71,
            name: '<b>Sunvita</b> D3 Tablet',
            label: 'strip of 15 tablets',
            url: '/otc/sunvita-d3-otc71',
            available: true,
            prices: {
              mrp: '₹150',
              discounted_price: '₹120',
              best_price: { tags: [{ mix_panel_data: { sku_coupon_price: 99 } }] },
            },
            eta: 'Get in <b>45 minutes</b>',
            mix_panel_data: { pincode: 560100 },
          },
          { type: 'banner' },
        ],
      },
    },
    eta: { data: { pincode: 560001, eta_widget: { header: '<i>Get in</i> <b>30 minutes</b>' } } },
  },
});

const pharmeasyProduct = () => ({
  productId: 71,
  productType: 2,
  slug: 'sunvita-d3-71',
  name: TITLE,
  measurementUnit: '15 Tablet(s) in Strip',
  productAvailabilityFlags: { isAvailable: true, notifyMe: false },
});

export const pharmeasy = () => ({
  routes: { pin: /PincodeDetails/, search: /\/search\//, eta: /Edd/, page: /sunvita|zytel/ },
  wrap: (name, value) => (name === 'page' ? nextPage(value) : value),
  replies: {
    pin: { data: { cityAttributes: { id: 4, isMedicine: true } } },
    search: {
      data: {
        products: [
          { ...pharmeasyProduct(), mrpDecimal: '150.00', salePriceDecimal: '99.00' },
          { productType: 0, name: 'Sunvita', slug: 'sunvita' },
        ],
      },
    },
    page: {
      props: {
        pincodeFailure: false,
        pageProps: {
          productDetails: {
            ...pharmeasyProduct(),
            costPrice: '150.00',
            salePrice: '99.00',
            assuredDiscountPrice: '120.00',
            isBestOfferApplied: true,
            pricePerUnit: '2.10/tablet',
          },
        },
      },
    },
    eta: { edd: { text: 'Delivery by ', time: 'Tomorrow, before 11:00 pm' } },
  },
});

export const netmeds = () => ({
  routes: { search: /\/products / },
  replies: {
    search: {
      page: { item_total: 1 },
      items: [
        {
          type: 'product',
          uid: 71,
          slug: 'sunvita-d3-71',
          name: `${TITLE} 15'S`,
          brand: { name: 'Netmeds' },
          attributes: {
            marketername: 'Sun Things Pvt Ltd',
            'mstar-packlabel': '15 Tablet(s) in a Strip',
            'mstar-bestprice': 99,
            'mstar-rxrequired': 'Rx not requried',
          },
          price: { effective: { min: 120, max: 120 }, marked: { min: 150, max: 150 } },
          sellable: true,
          medias: [{ url: 'https://images.example/a-noimage.jpg' }],
        },
      ],
    },
  },
});

export const apollo = () => ({
  routes: { token: /accessToken/, pin: /serviceable/, search: /Search/ },
  replies: {
    token: { accessToken: 'token-1', deviceId: 'device' },
    pin: { success: true, data: { data: { isServiceable: true, pincode: '560001' } } },
    search: {
      errorCode: 0,
      data: {
        totalProducts: 1,
        productDetails: {
          products: [
            {
              sku: 'SUN0071',
              name: `${TITLE} 15's`,
              additionalDetails: { labels: ['15 Tablet', 'Strip'] },
              price: 150,
              specialPrice: 120,
              status: 'in-stock',
              isPrescriptionRequired: 0,
              thumbnail: '/catalog/product/s.jpg',
              urlKey: 'sunvita-d3',
              tatResponse: { name: 'EXPRESS', value: '4 hrs 15 mins' },
            },
          ],
        },
      },
    },
  },
});

export const healthkartVariant = (id, weight, rupees, more) => ({
  id,
  nm: `Sunvita Whey, ${weight} Chocolate`,
  brName: 'Sunvita',
  offer_pr: rupees,
  mrp: rupees + 30,
  oos: false,
  ordrEnbld: true,
  urlFragment: '/sunvita-whey/SP-7',
  navKey: `VRNT-${id}`,
  m_img: null,
  grps: [
    { values: [{ nm: 'gen-pro-sev', val: '33 g' }] },
    {
      values: [
        { nm: 'gen-pro-siz', val: weight },
        { nm: 'gen-pro-ser-pck', val: '30' },
      ],
    },
  ],
  ...more,
});

export const healthkart = () => ({
  routes: { search: /^\/search / },
  wrap: (name, value) => nextPage(value),
  replies: {
    search: {
      props: {
        pageProps: { catL2ResultsSSRData: { variants: [healthkartVariant(1, '1 kg', 120)] } },
      },
    },
  },
});
