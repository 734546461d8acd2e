from apiflask import APIBlueprint

from candela.auth.guards import require_admin, require_member
from candela.company import service
from candela.company.schemas import Company, CompanyInput

blueprint = APIBlueprint("company", __name__)


@blueprint.get("/company")
@require_member
@blueprint.output(Company)
def get_company() -> Company:
    return Company.model_validate(service.get_company())


@blueprint.put("/company")
@require_admin
@blueprint.input(CompanyInput, arg_name="body")
@blueprint.output(Company)
def update_company(body: CompanyInput) -> Company:
    return Company.model_validate(service.update_company(body))
