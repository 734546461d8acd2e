from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator

from candela.schemas import Reply, Schema, limit_text
from candela.team.schemas import NewPassword, Password, User, normalize_email


class Credentials(Schema):
    email: Annotated[str, limit_text(320), AfterValidator(normalize_email)]
    password: Password


class RefreshTokenInput(Schema):
    refresh_token: Annotated[str, limit_text(2000)]


class PasswordInput(Schema):
    password: Password


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class TokenReply(Reply):
    token: str
    expires_at: datetime
    user: User


class SignInReply(TokenReply):
    refresh_token: str
