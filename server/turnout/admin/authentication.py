from http import HTTPStatus
from uuid import UUID

from sqladmin.authentication import AuthenticationBackend
from sqladmin.flash import Flash
from starlette.requests import Request
from starlette.responses import RedirectResponse, Response

from turnout.accounts.codes import hash_with_secret_key
from turnout.accounts.dependencies import get_client_address
from turnout.accounts.errors import InvalidCredentialsError, TooManyAttemptsError
from turnout.admin import administrators
from turnout.admin.forms import SignInForm
from turnout.transactions import run_in_transaction

SESSION_ID_KEY = "session_id"
SIGN_IN_EMAIL_KEY = "sign_in_email"

SIGN_IN_MESSAGES = {
    InvalidCredentialsError: "Incorrect e-mail address or password.",
    TooManyAttemptsError: "Too many attempts. Wait 15 minutes and try again.",
}


class AdministratorAuthentication(AuthenticationBackend):
    """Keeps the id of an AdministratorSession in a signed cookie, and sets `request.state.administrator`."""

    def __init__(self, path: str) -> None:
        super().__init__(
            secret_key=hash_with_secret_key("administrator-cookie"),
            session_cookie="turnout_admin",
            path=path,
            same_site="strict",
            max_age=int(administrators.SESSION_LIFETIME.total_seconds()),
        )

    async def login(self, request: Request) -> Response | bool:
        form = SignInForm(await request.form())
        if not form.validate():
            return _reject_sign_in(request, SIGN_IN_MESSAGES[InvalidCredentialsError])
        try:
            administrator = await run_in_transaction(
                administrators.authenticate_administrator,
                form.data["email"],
                form.data["password"],
                await get_client_address(request),
            )
        except (InvalidCredentialsError, TooManyAttemptsError) as error:
            request.session[SIGN_IN_EMAIL_KEY] = form.data["email"]
            return _reject_sign_in(request, SIGN_IN_MESSAGES[type(error)])
        request.session.clear()
        request.session[SESSION_ID_KEY] = str(await run_in_transaction(administrators.start_session, administrator))
        return True

    async def logout(self, request: Request) -> bool:
        if session_id := request.session.get(SESSION_ID_KEY):
            await run_in_transaction(administrators.end_session, UUID(session_id))
        request.session.clear()
        return True

    async def authenticate(self, request: Request) -> bool:
        session_id = request.session.get(SESSION_ID_KEY)
        if session_id is None:
            return False
        administrator = await run_in_transaction(administrators.find_session_administrator, UUID(session_id))
        request.state.administrator = administrator
        return administrator is not None


def _reject_sign_in(request: Request, message: str) -> Response:
    Flash.error(request, message)
    return RedirectResponse(request.url_for("admin:login"), HTTPStatus.SEE_OTHER)
