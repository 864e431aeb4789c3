{% call ui.section("Not reached: no login or email") %}
  {% call(person) ui.table(["Name", "Phone", "Household"], persons, "Nobody on this list is a member any more.") %}
    {% set contact = person if person.phone else person.household.head %}
    <td>{{ person }}<small>{{ person.member_number }}</small></td>
    <td>
      {{ contact.phone or "No phone on file" }}
      {% if contact.phone and contact != person %}<small>{{ contact }}, head of household</small>{% endif %}
    </td>
    <td>{{ person.household }}</td>
  {% endcall %}
{% endcall %}
