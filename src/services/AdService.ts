export type PlusFeature = 'budget' | 'priceAlerts' | 'cancelReminder' | 'noAds' | 'appearance';

export interface AdBanner {
  /** The Plus feature that the banner advertises. */
  feature: PlusFeature;
}

export interface AdService {
  /** Returns null when there is no banner to show. */
  getBanner: () => AdBanner | null;
}
