{% extends "form.html" %}

{% block content %}
<div class="stack">
  {{ super() }}
  {% call ui.section("One row for each person. Only names and birth dates are required", [("Download a blank file", build_view_url("member-import", "exports/template"))]) %}
    {{ ui.detail_list([
      ("Household ID", "The same for everyone in a household. An adult without one is their own household"),
      ("Member Number", "A number that you already have updates that person. A missing one is generated"),
      ("First Name", "As it should appear in the app"),
      ("Last Name", "The head's last name also names the household"),
      ("Full Name", "Instead of those two: “Dana Whitfield” or “Whitfield, Dana”"),
      ("Date of Birth", "With all four digits of the year, like 1986-05-21"),
      ("Relationship", "self for the head; spouse, child or other. Without it, the first adult is the head"),
      ("Email", "Can be empty, but an adult needs one to be invited"),
      ("Phone", "With the area code. Can be empty"),
      ("Membership Type", "The name of one of your membership types"),
      ("Home Branch", context.branches | join(", ") or "Add a branch first"),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
