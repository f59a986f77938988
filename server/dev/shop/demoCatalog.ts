import type { BuyerDetails, DeviceType } from '@tezgah/domain';
import type { BusinessSetupDto } from '../../src/business/business.dto.js';

export const DEMO_BUSINESS: BusinessSetupDto = {
  name: 'Usta Teknik',
  ownerName: 'Hakan Usta',
  taxId: '1234567890',
  taxOffice: 'Kadıköy',
  address: 'Osmanağa Mah. Söğütlüçeşme Cad. No: 42/A',
  district: 'Kadıköy',
  city: 'İstanbul',
  phone: '+902163304242',
  invoicePrefix: 'UST',
};

/** The fake integrator knows this tax number, so its invoices are e-invoices. */
export const DEMO_COMPANY_BUYER: BuyerDetails = {
  taxId: '9876543217',
  taxOffice: 'Kadıköy',
  address: 'Caferağa Mah. Moda Cad. No: 12',
  district: 'Kadıköy',
  city: 'İstanbul',
};

/** Prices are net lira, and quantities whole units. */
type DemoItem = [name: string, buyPrice: number, sellPrice: number, qty: number, minQty: number];

export const DEMO_ACCESSORIES: DemoItem[] = [
  ['20 W şarj adaptörü', 210, 400, 20, 5],
  ['USB-C kablo 1 m', 45, 125, 45, 10],
  ['iPhone 13 kırılmaz cam', 25, 100, 12, 5],
  ['Şeffaf silikon kılıf', 40, 150, 32, 8],
  ['Bluetooth kulaklık', 420, 750, 14, 3],
  ['10.000 mAh powerbank', 390, 625, 14, 2],
];

export const DEMO_PARTS: DemoItem[] = [
  ['iPhone 13 ekran', 1850, 2750, 8, 2],
  ['iPhone 11 batarya', 420, 900, 9, 3],
  ['Galaxy A54 batarya', 380, 740, 5, 3],
  ['Galaxy S21 ekran', 2400, 3500, 5, 1],
  ['Redmi Note 12 şarj soketi', 60, 180, 2, 4],
  ['iPad 9 dokunmatik cam', 550, 1100, 6, 2],
  ['512 GB NVMe SSD', 1050, 1500, 7, 2],
  ['Çamaşır makinesi pompası', 480, 950, 6, 2],
  ['Termal macun 4 g', 90, 200, 12, 3],
];

export interface DemoRepair {
  customerName: string;
  phone: string;
  device: [type: DeviceType, brand: string, model: string];
  fault: string;
  /** The name of one of `DEMO_PARTS`. */
  partName?: string;
  labour: [description: string, price: number];
}

export const DEMO_REPAIRS: DemoRepair[] = [
  {
    customerName: 'Ayla Kaya',
    phone: '+905321112233',
    device: ['phone', 'Apple', 'iPhone 13'],
    fault: 'Ekran kırık',
    partName: 'iPhone 13 ekran',
    labour: ['Ekran değişimi', 750],
  },
  {
    customerName: 'Mehmet Demir',
    phone: '+905334567812',
    device: ['phone', 'Samsung', 'Galaxy A54'],
    fault: 'Batarya çabuk bitiyor',
    partName: 'Galaxy A54 batarya',
    labour: ['Batarya değişimi', 360],
  },
  {
    customerName: 'Elif Çelik',
    phone: '+905427781190',
    device: ['laptop', 'Lenovo', 'IdeaPad 3'],
    fault: 'Çok yavaş çalışıyor',
    partName: '512 GB NVMe SSD',
    labour: ['SSD takma ve kurulum', 500],
  },
  {
    customerName: 'Burak Öztürk',
    phone: '+905053349021',
    device: ['phone', 'Xiaomi', 'Redmi Note 12'],
    fault: 'Şarj almıyor',
    partName: 'Redmi Note 12 şarj soketi',
    labour: ['Soket değişimi', 445],
  },
  {
    customerName: 'Zeynep Şahin',
    phone: '+905356620478',
    device: ['laptop', 'Apple', 'MacBook Air'],
    fault: 'Sıvı teması',
    labour: ['Anakart onarımı', 4500],
  },
  {
    customerName: 'Emre Yıldız',
    phone: '+905448902365',
    device: ['washing_machine', 'Arçelik', '9103'],
    fault: 'Su boşaltmıyor',
    partName: 'Çamaşır makinesi pompası',
    labour: ['Pompa değişimi', 600],
  },
  {
    customerName: 'İsmail Işık',
    phone: '+905301458736',
    device: ['tablet', 'Apple', 'iPad 9'],
    fault: 'Dokunmatik çalışmıyor',
    partName: 'iPad 9 dokunmatik cam',
    labour: ['Cam değişimi', 650],
  },
  {
    customerName: 'Fatma Arslan',
    phone: '+905379914502',
    device: ['phone', 'Apple', 'iPhone 11'],
    fault: 'Batarya çabuk bitiyor',
    partName: 'iPhone 11 batarya',
    labour: ['Batarya değişimi', 350],
  },
  {
    customerName: 'Oğuz Koç',
    phone: '+905552073648',
    device: ['console', 'Sony', 'PlayStation 5'],
    fault: 'Isınıp kapanıyor',
    partName: 'Termal macun 4 g',
    labour: ['Fan bakımı', 800],
  },
  {
    customerName: 'Şule Güneş',
    phone: '+905068837215',
    device: ['phone', 'Samsung', 'Galaxy S21'],
    fault: 'Ekran kırık',
    partName: 'Galaxy S21 ekran',
    labour: ['Ekran değişimi', 750],
  },
  {
    customerName: 'Çağrı Ünal',
    phone: '+905413306659',
    device: ['tv', 'Vestel', '50U9600'],
    fault: 'Açılmıyor',
    labour: ['Güç kartı onarımı', 1500],
  },
  {
    customerName: 'Deniz Eczanesi',
    phone: '+902163458890',
    device: ['printer', 'HP', 'LaserJet M111'],
    fault: 'Kağıt almıyor',
    labour: ['Paten değişimi ve bakım', 750],
  },
];

/** Returns the EAN-13 barcode of the demo item at `index`. */
export function createDemoBarcode(index: number): string {
  const digits = String(869_000_000_001 + index);
  const sum = digits
    .split('')
    .reduce((total, digit, position) => total + Number(digit) * (position % 2 === 0 ? 1 : 3), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export const DEMO_SIGNATURE_PATH =
  'M110 220L150 130L180 70L192 130L205 215M125 170L230 150L245 190L275 145L268 235L245 255L250 215' +
  'L310 160L335 85L318 80L315 180L345 185L370 150L355 180L385 175L400 185L490 140';
