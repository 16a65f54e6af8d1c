/** What a sheet leaves open. Each answer holds for every row that it touches. */

import {
  columnLabel,
  counted,
  formatDate,
  type ImportCatalogue,
  type NameQuestion,
} from "@wardwave/core";
import { DATE_ORDERS } from "@wardwave/schemas";
import { Button, Card, Column, RadioRow, Select, Text, TextField } from "@wardwave/ui";
import { type ReactNode, useState } from "react";
import { optionsOf } from "../../data/catalogue";
import type { ImportReviewState } from "./use-import-review";

export interface ImportQuestionsProps {
  catalogue: ImportCatalogue;
  review: ImportReviewState;
}

const ORDER_LABELS = { dmy: "Day first", mdy: "Month first" };
const EXAMPLE_DATES = 2;
const QUESTIONS_AT_A_TIME = 6;

export function ImportQuestions({ catalogue, review }: ImportQuestionsProps): ReactNode {
  const { reading, choices, choose } = review;
  const [shown, setShown] = useState(QUESTIONS_AT_A_TIME);
  const hidden = reading.questions.length - shown;
  return (
    <>
      {reading.dates.ambiguous && <DateOrderCard review={review} />}
      {reading.questions.slice(0, shown).map((question) => (
        <NameCard key={question.key} {...{ question, catalogue, review }} />
      ))}
      {hidden > 0 && (
        <Button
          variant="text"
          label={`${counted(hidden, "more name")} to match`}
          onPress={() => setShown(shown + QUESTIONS_AT_A_TIME)}
        />
      )}
      {!("ward" in choices.layout.columns) && (
        <TextField
          label="Ward for every row"
          hint="There is no Ward column."
          value={choices.ward ?? ""}
          onChangeText={(ward) => choose({ ward })}
        />
      )}
    </>
  );
}

function DateOrderCard({ review }: Pick<ImportQuestionsProps, "review">): ReactNode {
  const examples = review.reading.dates.readings.slice(0, EXAMPLE_DATES);
  const question = "Which way round are these dates?";
  return (
    <Card>
      <Text variant="strong">{question}</Text>
      <Text variant="mono" color="muted">
        {examples.map(({ text }) => text).join(", ")}
      </Text>
      <Column gap="none" role="radiogroup" aria-label={question}>
        {DATE_ORDERS.map((order) => (
          <RadioRow
            key={order}
            label={ORDER_LABELS[order]}
            detail={examples
              .map(({ [order]: date }) => (date ? formatDate(date, "D MMMM YYYY") : "no such date"))
              .join(", ")}
            value={review.choices.dates === order}
            onChange={() => review.choose({ dates: order })}
          />
        ))}
      </Column>
    </Card>
  );
}

function doubtOf({ kind, text }: NameQuestion): string {
  if (text === null) return `There is no ${columnLabel(kind)} column`;
  return text ? `Which ${kind} is "${text}"?` : `Some rows name no ${kind}`;
}

interface NameCardProps extends ImportQuestionsProps {
  question: NameQuestion;
}

function NameCard({ question, catalogue, review }: NameCardProps): ReactNode {
  const { key, kind, answer, suggestion, rows } = question;
  const match = (id: string): void =>
    review.choose({ matches: { ...review.choices.matches, [key]: id } });
  return (
    <Card gap="sm">
      <Text variant="strong" numberOfLines={2}>
        {doubtOf(question)}
      </Text>
      <Select
        label={`${columnLabel(kind)} for ${counted(rows, "row")}`}
        options={optionsOf(kind === "skill" ? catalogue.skills : catalogue.hospitals)}
        value={answer}
        onChange={match}
      />
      {suggestion && !answer && (
        <Button
          compact
          variant="outlined"
          label={`Use ${suggestion.name}`}
          onPress={() => match(suggestion.id)}
        />
      )}
    </Card>
  );
}
