import { usualUnits } from '../../src/domain/readings';
import type { Profile } from '../../src/domain/records/profile';
import type { Region } from '../../src/domain/region';

// All made up. The phone numbers are from the ranges that each country keeps for fiction.

const list = (text: string): string[] => text.split(', ');

export const firstNames = list(
  'Amir, Beth, Carlos, Chloe, Dan, Elena, Femi, Grace, Hannah, Imran, Jack, José, Kate, Liam, Łukasz, Maya, Noah, Olivia, Priya, Rhys, Seán, Siân, Tom, Wei, Zoë',
);
export const lastNames = list(
  'Adeyemi, Baker, Campbell, Chen, Davies, Evans, García, Hughes, Jackson, Khan, Kowalski, Lewis, Miller, Murphy, Nguyễn, O’Brien, Patel, Reid, Singh, Taylor, Walker, Williams, Young',
);
export const tireMakes = list(
  'Michelin Primacy 4, Continental EcoContact 6, Goodyear Vector, Bridgestone Turanza, Pirelli Cinturato, Hankook Kinergy',
);
export const tireSizes = list('195/65 R15, 205/55 R16, 215/60 R17, 225/45 R17, 235/55 R18');

interface RegionFacts {
  profile: Omit<Profile, 'logoPath' | 'signaturePath' | 'paymentsSince'>;
  fleet: string;
  plate: string;
  phone: [fixed: string, pattern: string];
  cars: string[];
  notes: string[];
}

export const regionFacts: Record<Region, RegionFacts> = {
  UK: {
    profile: {
      name: 'Kerbside Mobile Tyres',
      address: 'Unit 4, Foundry Yard\nLeeds LS99 4ZZ',
      phone: '0113 496 0142',
      email: 'hello@kerbside.example',
      taxNumber: 'GB 000 0000 00',
      footer:
        'Please have your wheel nuts re-torqued after 30 miles. Payment is due within 14 days.',
      region: 'UK',
      usState: null,
      units: usualUnits.UK,
      tax: { name: 'VAT', rate: '20', included: true },
    },
    fleet: 'Aire Valley Couriers',
    plate: 'AA19 AAA',
    phone: ['07700 900', '999'],
    cars: list(
      'Ford Focus, Ford Transit, Vauxhall Corsa, Volkswagen Golf, Nissan Qashqai, Kia Sportage, Škoda Octavia, Toyota Yaris',
    ),
    notes: list(
      'Locking wheel nut key is back in the glovebox., Inner edges worn: alignment check advised., Old tyres taken away for recycling.',
    ),
  },
  US: {
    profile: {
      name: 'Curbside Tire Co.',
      address: '1200 Foundry Way\nDayton, OH 45400',
      phone: '(937) 555-0142',
      email: 'hello@curbside.example',
      taxNumber: '00-0000000',
      footer: 'Please have your lug nuts re-torqued after 50 miles. Payment is due on completion.',
      region: 'US',
      usState: 'OH',
      units: usualUnits.US,
      tax: { name: 'Sales tax', rate: '7.5', included: false },
    },
    fleet: 'Arrow Lane Couriers',
    plate: 'AAA 9999',
    phone: ['(937) 555-01', '99'],
    cars: list(
      'Ford F-150, Toyota Camry, Honda CR-V, Chevrolet Equinox, Subaru Outback, Jeep Cherokee, Nissan Rogue, Hyundai Tucson',
    ),
    notes: list(
      'Wheel lock key is back in the glove box., Inner edges worn: alignment check advised., Old tires taken away for recycling.',
    ),
  },
};
