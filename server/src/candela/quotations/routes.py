from uuid import UUID

from apiflask import APIBlueprint

from candela.auth.guards import get_current_user, require_member
from candela.auth.ownership import get_readable
from candela.quotations.models import Quotation
from candela.quotations.schemas import EarlierVersions
from candela.quotations.versions import list_earlier_versions

blueprint = APIBlueprint("quotations", __name__)


@blueprint.get("/quotations/<uuid:quotation_id>/versions")
@require_member
@blueprint.output(EarlierVersions)
def get_earlier_versions(quotation_id: UUID) -> EarlierVersions:
    quotation = get_readable(Quotation, quotation_id, get_current_user())
    return EarlierVersions(list_earlier_versions(quotation))
