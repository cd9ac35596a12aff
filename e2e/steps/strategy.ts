import { addCampaigns, currentCampaign } from '@cropprice/core/campaign';

// Nobody else on the shared server bids for this.
export const crop = {
  cropType: 'durum',
  campaign: addCampaigns(currentCampaign(new Date()), 9),
  expectedTonnes: 100,
};
