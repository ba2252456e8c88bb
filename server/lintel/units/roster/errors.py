from typing import NamedTuple


class RosterFileError(Exception):
    """The file cannot be read as a roster. The message is for the administrator."""


class CellError(NamedTuple):
    row_number: int
    column_name: str
    message: str


class RosterCellsError(Exception):
    def __init__(self, cell_errors: list[CellError]) -> None:
        super().__init__(f"The roster has {len(cell_errors)} invalid cells.")
        self.cell_errors = cell_errors
