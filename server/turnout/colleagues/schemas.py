from uuid import UUID

from pydantic import Field

from turnout.schemas import Schema


class Colleague(Schema):
    id: UUID
    initials: str = Field(description="Distinct within the depot, for example `AS`, `ASi` or `ASi2`.")


class ColleagueList(Schema):
    own_initials: str = Field(description="The initials under which colleagues see the user.")
    colleagues: list[Colleague]
