from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, EmailStr, Field, StringConstraints

from turnout.depots.schemas import DepotResponse, Name
from turnout.schemas import InputSchema, Schema

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Code = Annotated[str, Field(max_length=100, description="Case, spaces and hyphens are ignored.")]
Password = Annotated[str, Field(min_length=1, max_length=256)]
NewPassword = Annotated[str, Field(min_length=8, max_length=256)]
DeviceId = Annotated[str, Field(min_length=1, max_length=200)]
DeviceName = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)]


class Device(InputSchema):
    device_id: DeviceId
    device_name: DeviceName | None = None


class ActivateRequest(Device):
    code: Code
    name: Name
    email: Email
    password: NewPassword


class LoginRequest(InputSchema):
    email: Email
    password: Password
    device_id: DeviceId | None = Field(None, description="Revokes the user's earlier auth session with this deviceId.")
    device_name: DeviceName | None = None


class PasswordResetRequest(InputSchema):
    email: Email


class ConfirmPasswordResetRequest(Device):
    email: Email
    code: Code
    new_password: NewPassword


class ChangePasswordRequest(InputSchema):
    current_password: Password
    new_password: NewPassword


class DeleteAccountRequest(InputSchema):
    password: Password


class UserResponse(Schema):
    id: UUID
    name: str
    email: str
    initials: str
    depot: DepotResponse


class AuthResponse(Schema):
    token: str
    user: UserResponse


class AuthSessionResponse(Schema):
    """A signed-in phone."""

    id: UUID
    device_name: str | None
    created_at: AwareDatetime
    renewed_at: AwareDatetime = Field(description="The time of the sign-in or of the last `POST /refresh`.")
    is_current: bool
