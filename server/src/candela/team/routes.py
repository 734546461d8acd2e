from uuid import UUID

from apiflask import APIBlueprint

from candela.auth.guards import require_admin
from candela.team import schemas, service
from candela.team.transfer import transfer_open_quotations

blueprint = APIBlueprint("team", __name__)


@blueprint.get("/users")
@require_admin
@blueprint.output(schemas.TeamMembers)
def list_users() -> schemas.TeamMembers:
    return schemas.TeamMembers(service.list_members())


@blueprint.post("/users")
@require_admin
@blueprint.input(schemas.UserInput, arg_name="body")
@blueprint.output(schemas.User, status_code=201)
def create_user(body: schemas.UserInput) -> schemas.User:
    return schemas.User.model_validate(service.create_user(body))


@blueprint.patch("/users/<uuid:user_id>")
@require_admin
@blueprint.input(schemas.UserChanges, arg_name="body")
@blueprint.output(schemas.User)
def update_user(user_id: UUID, body: schemas.UserChanges) -> schemas.User:
    return schemas.User.model_validate(service.update_user(user_id, body))


@blueprint.post("/users/<uuid:user_id>/transfer")
@require_admin
@blueprint.input(schemas.TransferInput, arg_name="body")
@blueprint.output(schemas.TransferResult)
def transfer_quotations(user_id: UUID, body: schemas.TransferInput) -> schemas.TransferResult:
    return transfer_open_quotations(user_id, body.to_user_id)


@blueprint.get("/users/<uuid:user_id>/quotations")
@require_admin
@blueprint.input(schemas.MemberQuotationsQuery, location="query", arg_name="query")
@blueprint.output(schemas.MemberQuotations)
def list_member_quotations(
    user_id: UUID, query: schemas.MemberQuotationsQuery
) -> schemas.MemberQuotations:
    return service.list_member_quotations(user_id, query.offset)
