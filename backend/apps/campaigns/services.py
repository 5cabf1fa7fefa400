from collections import defaultdict
from uuid import UUID

from django.db.models import Q

from apps.campaigns.models import Adventure, Campaign
from apps.records.revisions import Revision


def reconcile_campaigns(revision: Revision, saved_campaign: Campaign | None = None) -> None:
    """Make the `adventure_order` of every campaign list exactly its adventures.

    The `campaign_id` of an adventure decides where it belongs, except that the
    `adventure_order` of `saved_campaign` first links and unlinks adventures.
    """
    if saved_campaign:
        _apply_adventure_order(revision, saved_campaign)

    adventures = Adventure.objects.filter_live(revision.profile).order_by("created_at", "id")
    member_ids = defaultdict(list)
    for adventure_id, campaign_id in adventures.values_list("id", "campaign_id"):
        member_ids[campaign_id].append(adventure_id)

    campaigns = Campaign.objects.filter_live(revision.profile)
    stale_campaign_ids = [
        campaign_id
        for campaign_id, order in campaigns.values_list("id", "adventure_order")
        if set(order) != set(member_ids[campaign_id])
    ]
    stale_campaigns = campaigns.filter(id__in=stale_campaign_ids)
    for campaign in stale_campaigns:
        campaign.adventure_order = _sort_by_order(member_ids[campaign.id], campaign.adventure_order)
    revision.save_records(stale_campaigns)


def _apply_adventure_order(revision: Revision, campaign: Campaign) -> None:
    is_listed = Q(id__in=campaign.adventure_order)
    is_linked = Q(campaign=campaign)
    adventures = Adventure.objects.filter_live(revision.profile).filter(
        (is_listed & ~is_linked) | (is_linked & ~is_listed)
    )
    for adventure in adventures:
        adventure.campaign_id = None if adventure.campaign_id == campaign.id else campaign.id
    revision.save_records(adventures)


def _sort_by_order(adventure_ids: list[UUID], order: list[UUID]) -> list[UUID]:
    """Sort `adventure_ids` as in `order`, with the unlisted ones last."""
    indexes = {adventure_id: index for index, adventure_id in enumerate(order)}
    return sorted(adventure_ids, key=lambda adventure_id: indexes.get(adventure_id, len(order)))
