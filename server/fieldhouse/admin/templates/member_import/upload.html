{% extends "form.html" %}

{% block content %}
<div class="stack">
  {{ super() }}
  {% call ui.section("The file's columns, with one row for each person", [("Download a blank file", build_view_url("member-import", "exports/template"))]) %}
    {{ ui.detail_list([
      ("Household ID", "The same for everyone in a household"),
      ("Member Number", "A number that you already have updates that person"),
      ("First Name", "As it should appear in the app"),
      ("Last Name", "The head's last name also names the household"),
      ("Date of Birth", "With all four digits of the year, like 1986-05-21"),
      ("Relationship", "self for the head; spouse, child or other"),
      ("Email", "Can be empty, but an adult needs one to be invited"),
      ("Phone", "With the area code. Can be empty"),
      ("Membership Type", "The name of one of your membership types"),
      ("Home Branch", context.branches | join(", ") or "Add a branch first"),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
