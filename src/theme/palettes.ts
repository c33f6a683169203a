import type { TrialStatus } from '@/domain/foodStatus';
import type { ThemeId } from '@/domain/themeOptions';

export type ColorScheme = 'light' | 'dark';

/** A token named `onX` is the color of text and icons on the token `x`. */
export interface Palette {
  backgroundGradient: readonly [string, string];
  heroGradient: readonly [string, string];
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  primaryMuted: string;
  onPrimaryMuted: string;
  tabBar: string;
  onTabBar: string;
  accent: string;
  onAccent: string;
}

export interface StatusColors {
  fill: string;
  background: string;
  text: string;
}

export const PALETTES: Record<ThemeId, Record<ColorScheme, Palette>> = {
  sweetPea: {
    light: {
      backgroundGradient: ['#E4F8EF', '#F8FBF6'],
      heroGradient: ['#B2EBD4', '#E1F5CA'],
      surface: '#FFFFFF',
      surfaceMuted: '#EBF5F1',
      border: '#D9E7E1',
      text: '#172B24',
      textSecondary: '#4C6058',
      primary: '#1A775C',
      onPrimary: '#FFFFFF',
      primaryMuted: '#D1F3E4',
      onPrimaryMuted: '#01553F',
      tabBar: '#153227',
      onTabBar: '#B1C3BB',
      accent: '#94E9C8',
      onAccent: '#102D23',
    },
    dark: {
      backgroundGradient: ['#101F1A', '#0E1412'],
      heroGradient: ['#1A4234', '#29311E'],
      surface: '#1E2925',
      surfaceMuted: '#293631',
      border: '#33413B',
      text: '#EAF2EF',
      textSecondary: '#ACBCB5',
      primary: '#7FD9B8',
      onPrimary: '#08251C',
      primaryMuted: '#204638',
      onPrimaryMuted: '#B1EED5',
      tabBar: '#263C33',
      onTabBar: '#B1C3BB',
      accent: '#8DE2C2',
      onAccent: '#08251C',
    },
  },
  mango: {
    light: {
      backgroundGradient: ['#FFEFE7', '#FDFAF4'],
      heroGradient: ['#FFD1BA', '#FFEACA'],
      surface: '#FFFFFF',
      surfaceMuted: '#FAF0EC',
      border: '#ECE0DA',
      text: '#33221A',
      textSecondary: '#69564D',
      primary: '#A34617',
      onPrimary: '#FFFFFF',
      primaryMuted: '#FFE3D6',
      onPrimaryMuted: '#782D02',
      tabBar: '#3C2519',
      onTabBar: '#CABAB2',
      accent: '#FEC6AA',
      onAccent: '#362015',
    },
    dark: {
      backgroundGradient: ['#251812', '#17110E'],
      heroGradient: ['#4F3121', '#382C18'],
      surface: '#2E241F',
      surfaceMuted: '#3C302A',
      border: '#463A34',
      text: '#F6EEEA',
      textSecondary: '#C3B4AD',
      primary: '#FAB18B',
      onPrimary: '#2F190E',
      primaryMuted: '#533525',
      onPrimaryMuted: '#FFD4BE',
      tabBar: '#453228',
      onTabBar: '#CABAB2',
      accent: '#FFBD9B',
      onAccent: '#2F190E',
    },
  },
  blueberry: {
    light: {
      backgroundGradient: ['#EBF3FF', '#F5FBFE'],
      heroGradient: ['#C8DEFE', '#D2F3FF'],
      surface: '#FFFFFF',
      surfaceMuted: '#EEF3FB',
      border: '#DCE3EE',
      text: '#1D2735',
      textSecondary: '#515C6B',
      primary: '#3D63AD',
      onPrimary: '#FFFFFF',
      primaryMuted: '#DDEBFF',
      onPrimaryMuted: '#264580',
      tabBar: '#1F2C3F',
      onTabBar: '#B5BECC',
      accent: '#BBD6FF',
      onAccent: '#1A273A',
    },
    dark: {
      backgroundGradient: ['#151C27', '#0F1318'],
      heroGradient: ['#283A54', '#17323A'],
      surface: '#21272F',
      surfaceMuted: '#2D333D',
      border: '#373E48',
      text: '#ECF0F7',
      textSecondary: '#B0B8C4',
      primary: '#A1C6FE',
      onPrimary: '#132032',
      primaryMuted: '#2C3E57',
      onPrimaryMuted: '#CBE0FF',
      tabBar: '#2C3747',
      onTabBar: '#B5BECC',
      accent: '#B0D0FF',
      onAccent: '#132032',
    },
  },
  strawberry: {
    light: {
      backgroundGradient: ['#FFEDF3', '#FFF8F7'],
      heroGradient: ['#FECDDE', '#FFE7E2'],
      surface: '#FFFFFF',
      surfaceMuted: '#FAEFF3',
      border: '#ECDFE3',
      text: '#322027',
      textSecondary: '#68555C',
      primary: '#994470',
      onPrimary: '#FFFFFF',
      primaryMuted: '#FFE0EB',
      onPrimaryMuted: '#702B50',
      tabBar: '#3B232C',
      onTabBar: '#CAB8BE',
      accent: '#FEC0D7',
      onAccent: '#361E27',
    },
    dark: {
      backgroundGradient: ['#25171C', '#171113'],
      heroGradient: ['#4F2E3B', '#3E2723'],
      surface: '#2E2327',
      surfaceMuted: '#3B2F33',
      border: '#46393E',
      text: '#F6EDF0',
      textSecondary: '#C3B2B8',
      primary: '#F8A9C7',
      onPrimary: '#2E1720',
      primaryMuted: '#52323E',
      onPrimaryMuted: '#FFCFE0',
      tabBar: '#443037',
      onTabBar: '#CAB8BE',
      accent: '#FFB5D1',
      onAccent: '#2E1720',
    },
  },
  plum: {
    light: {
      backgroundGradient: ['#F5EFFF', '#FEF8FC'],
      heroGradient: ['#E3D4FE', '#FFE3F8'],
      surface: '#FFFFFF',
      surfaceMuted: '#F4F1F9',
      border: '#E5E1EC',
      text: '#292333',
      textSecondary: '#5E5768',
      primary: '#7452A1',
      onPrimary: '#FFFFFF',
      primaryMuted: '#EEE4FF',
      onPrimaryMuted: '#533777',
      tabBar: '#2F273C',
      onTabBar: '#C0BBCA',
      accent: '#DDC9FF',
      onAccent: '#2A2237',
    },
    dark: {
      backgroundGradient: ['#1E1925', '#141117'],
      heroGradient: ['#3E3350', '#392735'],
      surface: '#28242E',
      surfaceMuted: '#35313C',
      border: '#3F3B46',
      text: '#F1EFF6',
      textSecondary: '#B9B5C2',
      primary: '#D0B5FB',
      onPrimary: '#231A2F',
      primaryMuted: '#423753',
      onPrimaryMuted: '#E5D6FF',
      tabBar: '#3A3345',
      onTabBar: '#C0BBCA',
      accent: '#D8C0FF',
      onAccent: '#231A2F',
    },
  },
};

/** Shared by every palette, so that a status has one color in every theme. */
export const STATUS_COLORS: Record<ColorScheme, Record<TrialStatus, StatusColors>> = {
  light: {
    checked: { fill: '#409F61', background: '#DDF8E3', text: '#116635' },
    inProgress: { fill: '#D77E15', background: '#FDEFD2', text: '#7D4601' },
    reaction: { fill: '#D24B54', background: '#FFEBEA', text: '#952732' },
    untried: { fill: '#858991', background: '#EBF0F8', text: '#52555B' },
  },
  dark: {
    checked: { fill: '#6ECC8A', background: '#233C2A', text: '#A7E6B7' },
    inProgress: { fill: '#F79C40', background: '#46301C', text: '#FFC899' },
    reaction: { fill: '#FE9091', background: '#4A2C2C', text: '#FFC3C2' },
    untried: { fill: '#888C94', background: '#32363C', text: '#D1D4DA' },
  },
};
