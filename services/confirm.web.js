import { create } from 'zustand';

/** The open question, which ConfirmDialog draws because Alert does nothing in a browser. */
export const useQuestion = create(() => ({ question: null }));

export const confirm = (question) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.answer(false);
    const answer = (agreed) => {
      useQuestion.setState({ question: null });
      resolve(agreed);
    };
    useQuestion.setState({ question: { ...question, answer } });
  });
