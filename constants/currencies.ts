const list = (codes: string) => codes.trim().split(/\s+/);

/** ISO 4217 codes by their number of minor digits. Platforms disagree, so this table decides. */
export const CURRENCIES_BY_DIGITS = {
  0: list('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'),
  2: list(`
    AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF
    CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL
    HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT
    MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB
    SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD
    UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`),
  3: list('BHD IQD JOD KWD LYD OMR TND'),
};

/** Regions whose currency code does not begin with their own code. */
export const SHARED_CURRENCY_REGIONS = {
  EUR: list(`
    AD AT AX BE BG BL CY DE EA EE ES FI FR GF GP GR HR IC IE IT LT LU LV MC ME MF MQ MT NL PM PT RE
    SI SK SM VA XK YT`),
  USD: list('AS BQ EC FM GU MH MP PR PW SV TC TL VG VI'),
  AUD: list('CC CX KI NF NR TV'),
  CHF: list('LI'),
  DKK: list('FO GL'),
  GBP: list('GG IM JE'),
  NZD: list('CK NU PN TK'),
  XAF: list('CF CG CM GA GQ TD'),
  XCD: list('AG AI DM GD KN LC MS VC'),
  XCG: list('CW SX'),
  XOF: list('BF BJ CI GW ML NE SN TG'),
  XPF: list('NC PF WF'),
};

export const COMMON_CURRENCIES = list('EUR USD GBP CHF CAD AUD MXN');
