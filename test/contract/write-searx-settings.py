"""Writes settings for Debian's searx with one offline engine. Arguments: output_directory port."""

import sqlite3
import sys
from pathlib import Path

import yaml

PAGES = [
    ("Contract breach", "https://example.org/breach", "Remedies for contract breach"),
    ("Damages", "https://example.org/damages", "Damages after a contract breach"),
    ("Société", "https://example.org/societe", "R&D + 100% société"),
]

output_directory = Path(sys.argv[1])
database_path = output_directory / "pages.db"
with sqlite3.connect(database_path) as connection:
    connection.execute("CREATE TABLE pages (title, url, content)")
    connection.executemany("INSERT INTO pages VALUES (?, ?, ?)", PAGES)

settings = yaml.safe_load(Path("/usr/share/doc/searx/examples/settings.yml").read_bytes())
settings["server"].update(port=int(sys.argv[2]), bind_address="127.0.0.1", secret_key="test-only")
del settings["checker"]
settings["engines"] = [
    {
        "name": "fixture",
        "engine": "sqlite",
        "shortcut": "fx",
        "categories": "general",
        "database": str(database_path),
        "result_template": "default.html",
        "query_str": "SELECT title, url, content FROM pages WHERE instr(content, :query)",
    }
]
(output_directory / "settings.yml").write_text(yaml.safe_dump(settings))
