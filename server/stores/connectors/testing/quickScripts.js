export const ZEPTO_STORE = '0a1b2c3d-0000-4000-8000-000000000001';

export const blinkitCard = (id, rupees, more) => ({
  identity: { id: String(id) },
  name: { text: 'Sunvita D3 Tablet' },
  variant: { text: '15 tablets' },
  normal_price: { text: `₹${rupees}` },
  atc_action: { add_to_cart: { cart_item: { product_id: id, price: rupees, mrp: 150 } } },
  product_state: 'available',
  inventory: 4,
  is_sold_out: false,
  merchant_id: '7',
  eta_identifier: 'pharma_otx',
  eta_tag: { image: { url: 'https://images.example/15-mins.png' } },
  ...more,
});

export const blinkit = () => ({
  routes: { info: /location\/info/, eta: /\/eta /, search: /layout\/search/ },
  replies: {
    info: { is_serviceable: true, location_info: { postal_code: '560001' } },
    eta: {
      eta_in_minutes: 9,
      update_eta_action: {
        update_eta: { eta_map_v2: { 7: { express: { eta: 9 }, pharma_otx: { eta: 22 } } } },
      },
    },
    search: {
      is_success: true,
      response: {
        snippets: [
          { widget_type: 'product_card_snippet_type_2', data: blinkitCard(71, 120) },
          { widget_type: 'banner', data: {} },
        ],
      },
    },
  },
});

export const bigbasketProduct = (id, pack, rupees, more) => ({
  id: String(id),
  desc: 'Whey - Chocolate',
  brand: { name: 'Sunvita' },
  w: pack,
  absolute_url: `/pd/${id}/sunvita-whey/`,
  availability: { avail_status: '001', not_for_sale: false },
  pricing: {
    discount: {
      mrp: String(rupees + 30),
      prim_price: { sp: String(rupees), rsp: String(rupees), base_price: '2.10' },
    },
  },
  visibility: { sa_id: 7 },
  ean_code: '0',
  children: [],
  ...more,
});

export const bigbasket = () => ({
  routes: {
    home: /^\/ /,
    serviceable: /serviceable/,
    address: /delivery-address/,
    header: /\/header/,
    search: /listing-svc/,
  },
  headers: {
    home: { 'set-cookie': 'guest=g1; Path=/' },
    serviceable: { 'set-cookie': 'csurftoken=c1; Path=/; Max-Age=1800' },
  },
  replies: {
    home: '<html></html>',
    serviceable: {
      serviceable_ecs_info: { bbnow: { serviceable: 'bb2.0' } },
      places_info: { pincode: '560001' },
    },
    address: {},
    header: {
      selected_address_id: '2',
      addresses: [
        { id: '1', pin: 110001 },
        { id: '2', pin: 560001 },
      ],
      sa_list: [
        { sa_id: 6, eta: '2 hrs' },
        { sa_id: 7, eta: '9 mins' },
      ],
      additional_cookies: { _bb_sa_ids: '6,7' },
    },
    search: { tabs: [{ product_info: { products: [bigbasketProduct(71, '1 kg', 120)] } }] },
  },
});

export const prose = (text) => ({ content: [{ type: 'text', text }] });

export const zeptoResults = (paise) => ({
  ...prose('Sunvita D3 Tablet: ₹99. Ask the user whether to add it to the cart.'),
  structuredContent: {
    totalCount: 1,
    products: [
      {
        productVariantId: 'v-71',
        storeProductId: 's-71',
        name: 'Sunvita D3 Tablet',
        packSize: '1 pack (15 pcs)',
        price: paise,
        mrp: 15000,
        availableQuantity: 3,
        isAd: false,
      },
    ],
  },
});

const SIGN_IN_REPLIES = ['resource', 'metadata', 'register', 'token'];

export const zepto = () => ({
  routes: {
    resource: /oauth-protected-resource/,
    metadata: /oauth-authorization-server/,
    register: /^\/register/,
    token: /^\/token/,
    initialize: /"initialize"/,
    notice: /notifications\//,
    locate: /get_location_serviceability/,
    select: /select_store/,
    search: /search_products/,
  },
  headers: { initialize: { 'mcp-session-id': 'session-1' } },
  wrap(name, result, { body }) {
    if (name === 'notice' || SIGN_IN_REPLIES.includes(name)) return result;
    return { jsonrpc: '2.0', id: JSON.parse(body).id, result };
  },
  replies: {
    resource: {
      resource: 'https://mcp.zepto.co.in',
      authorization_servers: ['https://auth.zepto.co.in'],
      scopes_supported: ['tools:read', 'tools:write'],
    },
    metadata: {
      issuer: 'https://auth.zepto.co.in',
      authorization_endpoint: 'https://auth.zepto.co.in/authorize',
      token_endpoint: 'https://auth.zepto.co.in/token',
      registration_endpoint: 'https://auth.zepto.co.in/register',
      response_types_supported: ['code'],
      code_challenge_methods_supported: ['S256'],
    },
    register: ({ body }) => ({ ...JSON.parse(body), client_id: 'client-1' }),
    token: {
      access_token: 'access-1',
      refresh_token: 'refresh-1',
      token_type: 'Bearer',
      expires_in: 3600,
    },
    initialize: {
      protocolVersion: '2025-06-18',
      capabilities: { tools: {} },
      serverInfo: { name: 'stand-in', version: '1' },
    },
    notice: '',
    locate: prose(`We deliver here. Primary store ID: ${ZEPTO_STORE}`),
    select: prose('Store selected.'),
    search: zeptoResults(12000),
  },
});
