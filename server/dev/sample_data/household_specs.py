from dataclasses import dataclass, field


@dataclass(frozen=True)
class HouseholdSpec:
    """`adults` and `children` map first names to ages. The first adult is the head."""

    last_name: str
    adults: dict[str, int]
    children: dict[str, int] = field(default_factory=dict)
    branch: str = "Riverside"
    membership_type: str = "Family"


# The households of the logins in accounts.json.
LOGIN_HOUSEHOLDS = [
    HouseholdSpec("Whitfield", {"Dana": 38, "Marcus": 40}, {"Ava": 9, "Theo": 5}),
    HouseholdSpec("Okafor", {"Grace": 36}, {"Chidi": 10, "Ada": 7}),
    HouseholdSpec("Ortega", {"Rosa": 34}, membership_type="Adult"),
    HouseholdSpec("Lindqvist", {"Ben": 67}, membership_type="Senior"),
]

OTHER_HOUSEHOLDS = [
    HouseholdSpec("Alvarez", {"Elena": 37, "Mateo": 39}, {"Sofia": 9, "Diego": 6}),
    HouseholdSpec("Bennett", {"Claire": 41, "Owen": 43}, {"Miles": 11, "Nora": 8}),
    HouseholdSpec("Chen", {"Wei": 38, "Lily": 36}, {"Ethan": 9, "Mia": 4}),
    HouseholdSpec("Dawson", {"Tasha": 34}, {"Jalen": 10, "Imani": 7}),
    HouseholdSpec("Eriksen", {"Anders": 45, "Kate": 44}, {"Freya": 15, "Leo": 12}),
    HouseholdSpec("Farouk", {"Samira": 36, "Omar": 40}, {"Yusuf": 8, "Layla": 5}),
    HouseholdSpec("Gallagher", {"Erin": 39, "Sean": 41}, {"Finn": 10, "Maeve": 7, "Rory": 3}),
    HouseholdSpec("Hernández", {"Lucía": 33, "Andrés": 35}, {"Camila": 8}),
    HouseholdSpec("Ito", {"Naomi": 42, "Ken": 44}, {"Hana": 13, "Kai": 9}),
    HouseholdSpec("Johnson", {"Andre": 40, "Monique": 38}, {"Zoe": 11, "Caleb": 6}),
    HouseholdSpec("Kowalski", {"Marta": 35}, {"Filip": 7}),
    HouseholdSpec("Lewis", {"Jordan": 31, "Casey": 32}, {"Harper": 4, "Wyatt": 6}),
    HouseholdSpec("Mehta", {"Anika": 39, "Rohan": 41}, {"Isha": 10, "Dev": 8}),
    HouseholdSpec("Nguyen", {"Linh": 37, "Minh": 38}, {"Bao": 9, "Vivian": 12}),
    HouseholdSpec("O'Connell", {"Bridget": 46, "Tom": 48}, {"Declan": 16, "Tess": 14}),
    HouseholdSpec("Petrov", {"Irina": 36}, {"Sasha": 8, "Nina": 5}),
    HouseholdSpec("Quintero", {"Rafael": 43, "Paola": 40}, {"Emilio": 12, "Valeria": 9}),
    HouseholdSpec("Robinson", {"Keisha": 38, "Darnell": 39}, {"Amara": 7, "Micah": 10}),
    HouseholdSpec("Schultz", {"Greta": 34, "Paul": 36}, {"Otto": 5, "Ida": 3}),
    HouseholdSpec("Thompson", {"Alicia": 44}, {"Mason": 13, "Ruby": 11}),
    HouseholdSpec("Underwood", {"Neil": 37, "Simon": 39}, {"Piper": 8}),
    HouseholdSpec("Vargas", {"Daniela": 32, "Luis": 34}, {"Tomás": 6, "Inés": 4}),
    HouseholdSpec("Washington", {"Renee": 41, "Curtis": 45}, {"Elijah": 9, "Naomi": 14}),
    HouseholdSpec("Yilmaz", {"Deniz": 35, "Emre": 37}, {"Ela": 7, "Arda": 10}),
    HouseholdSpec("Abbott", {"Hannah": 40, "Greg": 42}, {"Lucy": 12, "Henry": 9}, "Northgate"),
    HouseholdSpec("Baptiste", {"Mireille": 36}, {"Noah": 8, "Chloe": 6}, "Northgate"),
    HouseholdSpec("Castillo", {"Jorge": 38, "Ana": 37}, {"Gabriel": 11, "Luna": 5}, "Northgate"),
    HouseholdSpec("Doyle", {"Megan": 33, "Chris": 35}, {"Ellie": 7}, "Northgate"),
    HouseholdSpec("Feldman", {"Rachel": 42, "Josh": 43}, {"Asher": 10, "Talia": 13}, "Northgate"),
    HouseholdSpec("Greene", {"Simone": 39}, {"Xavier": 9, "Jada": 15}, "Northgate"),
    HouseholdSpec("Haddad", {"Nadia": 34, "Karim": 38}, {"Rami": 6, "Salma": 8}, "Northgate"),
    HouseholdSpec("Iverson", {"Britt": 45, "Cole": 46}, {"Soren": 12}, "Northgate"),
    HouseholdSpec("Jimenez", {"Carla": 36, "Victor": 39}, {"Adrian": 10, "Bella": 7}, "Lakeview"),
    HouseholdSpec("Kim", {"Soo-jin": 40, "Daniel": 41}, {"Jun": 8, "Erin": 11}, "Lakeview"),
    HouseholdSpec("Lombardi", {"Gina": 37, "Nick": 38}, {"Marco": 5, "Stella": 9}, "Lakeview"),
    HouseholdSpec(
        "Montgomery-Fitzgerald",
        {"Alexandria": 43, "Christopher": 44},
        {"Maximilian": 12, "Josephine": 6},
        "Lakeview",
    ),
    HouseholdSpec("Novak", {"Petra": 35}, {"Luka": 7, "Eva": 4}, "Lakeview"),
    HouseholdSpec("Osei", {"Abena": 38, "Kwame": 40}, {"Kofi": 10, "Esi": 8}, "Lakeview"),
    HouseholdSpec("Park", {"Julia": 41, "Ian": 42}, {"Wren": 14, "Oliver": 9}, "Lakeview"),
    HouseholdSpec("Reyes", {"Marisol": 33, "Hector": 36}, {"Nico": 6}, "Lakeview"),
    HouseholdSpec("Sandoval", {"Ruth": 71, "Ernesto": 73}, membership_type="Senior"),
    HouseholdSpec("Tanaka", {"Joyce": 68}, branch="Lakeview", membership_type="Senior"),
    HouseholdSpec("Walsh", {"Devin": 27}, membership_type="Adult"),
    HouseholdSpec("Zielinski", {"Kasia": 29}, branch="Northgate", membership_type="Adult"),
]
