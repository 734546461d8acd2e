from apiflask import APIBlueprint
from flask import request
from flask_limiter.util import get_remote_address

from candela.auth import schemas, service
from candela.auth.guards import get_current_user, get_principal, require_member
from candela.rate_limits import limiter
from candela.team.schemas import ProfileChanges, User, normalize_email
from candela.team.service import update_profile

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def _get_sign_in_key() -> str:
    """Key by address and email, so that a stranger cannot lock a member out."""
    body = request.get_json(force=True, silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return f"{get_remote_address()}:{normalize_email(str(email))[:320]!a}"


_limit_password_attempts = limiter.shared_limit(
    "10 per 15 minutes",
    scope="password",
    key_func=lambda: str(get_current_user().id),
    deduct_when=lambda response: response.status_code == 422,
)


@blueprint.post("/login")
@limiter.limit(
    "10 per 15 minutes",
    key_func=_get_sign_in_key,
    deduct_when=lambda response: response.status_code == 401,
)
# A whole showroom shares one address, so this limit is higher.
@limiter.limit("100 per 15 minutes", deduct_when=lambda response: response.status_code == 401)
@blueprint.input(schemas.Credentials, arg_name="body")
@blueprint.output(schemas.SignInReply)
def sign_in(body: schemas.Credentials) -> schemas.SignInReply:
    return service.sign_in(body)


@blueprint.post("/refresh")
@blueprint.input(schemas.RefreshTokenInput, arg_name="body")
@blueprint.output(schemas.TokenReply)
def refresh_access_token(body: schemas.RefreshTokenInput) -> schemas.TokenReply:
    return service.refresh_access_token(body.refresh_token)


@blueprint.post("/logout")
@blueprint.input(schemas.RefreshTokenInput, arg_name="body")
@blueprint.output({}, status_code=204)
def sign_out(body: schemas.RefreshTokenInput) -> None:
    service.sign_out(body.refresh_token)


@blueprint.post("/reauthenticate")
@require_member
@_limit_password_attempts
@blueprint.input(schemas.PasswordInput, arg_name="body")
@blueprint.output({}, status_code=204)
def reauthenticate(body: schemas.PasswordInput) -> None:
    service.reauthenticate(get_principal(), body.password)


@blueprint.post("/password")
@require_member
@_limit_password_attempts
@blueprint.input(schemas.PasswordChange, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: schemas.PasswordChange) -> None:
    service.change_password(get_principal(), body)


@blueprint.patch("/profile")
@require_member
@blueprint.input(ProfileChanges, arg_name="body")
@blueprint.output(User)
def update_own_profile(body: ProfileChanges) -> User:
    update_profile(get_current_user(), body)
    return User.model_validate(get_current_user())
