from typing import Annotated

import typer

DepotOption = Annotated[str, typer.Option("--depot", help="The depot's name or id.")]
